export { GoLiveScreen as default } from '../../features/live/GoLiveScreen';
