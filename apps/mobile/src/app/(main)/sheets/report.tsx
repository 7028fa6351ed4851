export { ReportSheet as default } from '../../../features/moderation/ReportSheet';
