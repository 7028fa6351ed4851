export { EarningsScreen as default } from '../../../features/wallet/EarningsScreen';
