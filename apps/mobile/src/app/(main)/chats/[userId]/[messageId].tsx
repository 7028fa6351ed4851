export { AttachmentScreen as default } from '../../../../features/chat/AttachmentScreen';
