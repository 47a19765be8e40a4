export { default as HistoryScreen } from './HistoryScreen';
export { default as SessionDetailsScreen } from './SessionDetailsScreen';
