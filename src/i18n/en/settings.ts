export const settings = {
  title: 'Settings',
  displayTimeZone: 'Display time zone',
  calendar: 'Calendar',
  noCalendar: 'Not chosen',
  reminders: 'Reminders',
  defaultReminders: 'For new interviews',
  data: 'Your data',
  exportBackup: 'Export backup',
  importBackup: 'Import backup',
  working: 'Working',
  deleteAll: 'Delete all interviews',
  deleteAllDialog: {
    title: 'Delete all interviews?',
    message_one: "{{count}} interview and its reminders will be deleted. This can't be undone.",
    message_other:
      "{{count}} interviews and their reminders will be deleted. This can't be undone.",
    confirm: 'Delete all',
  },
  deletedAll: 'All interviews deleted',
  deleteAllFailed: "Couldn't delete. Nothing was changed.",
  privacy: 'Privacy',
  privacyNote:
    'Your interviews stay on this phone, so export a backup before you change phones. ' +
    "Text and screenshots that you extract are processed without your identity and aren't stored.",
};
