export { CreatorFundScreen as default } from '../../../features/wallet/CreatorFundScreen';
