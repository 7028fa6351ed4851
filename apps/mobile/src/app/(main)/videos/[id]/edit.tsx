export { EditPostScreen as default } from '../../../../features/post/EditPostScreen';
