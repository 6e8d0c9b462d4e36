export { useCalendarExport } from './hooks/useCalendarExport';
export { useCalendarSetting } from './hooks/useCalendarSetting';
