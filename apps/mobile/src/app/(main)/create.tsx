export { CreateScreen as default } from '../../features/studio/CreateScreen';
