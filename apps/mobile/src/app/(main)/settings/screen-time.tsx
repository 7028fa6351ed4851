export { ScreenTimeScreen as default } from '../../../features/screen-time/ScreenTimeScreen';
