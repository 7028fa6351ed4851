export { FollowListsScreen as default } from '../../../../features/follows/FollowListsScreen';
