import type { WritableCalendar } from '../src/services/SystemCalendar';

export const SAMPLE_CALENDARS: WritableCalendar[] = [
  { id: '1', title: 'Personal', accountName: 'sam@example.com', color: '#1344FF' },
  { id: '2', title: 'Work', accountName: 'sam.rivera@employer.example', color: '#E8710A' },
  { id: '3', title: 'Family', accountName: 'iCloud', color: '#1E9E5A' },
];
