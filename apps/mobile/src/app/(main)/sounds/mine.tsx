export { MyTracksScreen as default } from '../../../features/sounds/MyTracksScreen';
