export { useCalendarExport } from './hooks/useCalendarExport';
export { useCalendarSetting } from './hooks/useCalendarSetting';
export { useHasCalendarEvent } from './hooks/useHasCalendarEvent';
