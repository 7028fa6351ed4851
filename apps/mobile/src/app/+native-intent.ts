export { recordIncomingLink as redirectSystemPath } from '../navigation/pending-link';
