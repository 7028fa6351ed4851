export { LiveRoomScreen as default } from '../../../../features/live/LiveRoomScreen';
