export { PayoutScreen as default } from '../../../features/wallet/PayoutScreen';
