export { SingleVideoScreen as default } from '../../../../features/videos/WatchScreens';
