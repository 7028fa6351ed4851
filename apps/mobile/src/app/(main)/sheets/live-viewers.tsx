export { ViewersSheet as default } from '../../../features/live/ViewersSheet';
