export { CalendarScreen } from './screens/CalendarScreen';
export { HistoryScreen } from './screens/HistoryScreen';
export { UpcomingScreen } from './screens/UpcomingScreen';
