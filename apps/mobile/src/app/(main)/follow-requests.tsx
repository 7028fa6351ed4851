export { FollowRequestsScreen as default } from '../../features/follows/FollowRequests';
