export { StreamSummaryScreen as default } from '../../../../features/live/StreamSummaryScreen';
