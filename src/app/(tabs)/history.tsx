export { HistoryScreen as default } from '../../rides/history/HistoryScreen';
