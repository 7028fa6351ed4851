export { NewChatScreen as default } from '../../features/messaging/NewChatScreen';
