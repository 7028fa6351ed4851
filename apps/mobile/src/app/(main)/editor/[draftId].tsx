export { EditorScreen as default } from '../../../features/studio/editor/EditorScreen';
