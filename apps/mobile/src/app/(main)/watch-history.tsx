export { WatchHistoryScreen as default } from '../../features/feed-controls/WatchHistoryScreen';
