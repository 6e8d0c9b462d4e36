export const calendarExport = {
  eventTitle: 'Interview: {{name}}',
  eventFooter: 'Added by NextRound ({{id}})',
  added: 'Added to {{calendarTitle}}',
  updated: 'Calendar event updated',
  removed: 'Removed from your calendar',
  failed: "Couldn't reach your calendar. Try again.",
  removeFailed: "Couldn't remove an event. Delete it in your calendar app.",
  eventMissing: 'That event is gone. Use Add to calendar to add it again.',
  alsoRemoveEvents: 'Also remove them from my calendar',
  notNow: 'Not now',
  dialogs: {
    denied: {
      title: 'Calendar access is off',
      message: "Allow full calendar access for NextRound in your phone's settings, then try again.",
      confirm: 'Open Settings',
    },
    alreadyAdded: {
      title: 'Already in your calendar',
      message: "Update the event with this interview's current details?",
      confirm: 'Update event',
    },
    updateAfterEdit: {
      title: 'Update the calendar event?',
      message: 'This interview is in your calendar. Your changes can go there too.',
      confirm: 'Update event',
    },
    remove: {
      title: 'Remove the calendar event?',
      message: 'This interview is cancelled, but it is still in your calendar.',
      confirm: 'Remove event',
    },
  },
  sheet: {
    title: 'Choose a calendar',
    subtitle: 'Others may see events in a work or shared calendar.',
    emptyTitle: 'No calendar to add to',
    emptyMessage: 'Add an account or create a calendar in your calendar app, then try again.',
  },
};
