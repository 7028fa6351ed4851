export { StoryViewersSheet as default } from '../../../features/stories/StoryViewersSheet';
