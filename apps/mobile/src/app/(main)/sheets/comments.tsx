export { CommentsSheet as default } from '../../../features/comments/CommentsSheet';
