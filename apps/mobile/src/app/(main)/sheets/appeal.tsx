export { AppealSheet as default } from '../../../features/moderation/AppealSheet';
