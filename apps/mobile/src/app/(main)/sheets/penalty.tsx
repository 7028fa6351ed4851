export { PenaltySheet as default } from '../../../features/moderation/PenaltySheet';
