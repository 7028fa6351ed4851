export { BlockedAccountsScreen as default } from '../../../features/blocks/BlockedAccountsScreen';
