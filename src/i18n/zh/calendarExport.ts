export const calendarExport = {};
