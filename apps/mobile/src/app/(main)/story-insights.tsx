export { StoryInsightsScreen as default } from '../../features/stories/StoryInsightsScreen';
