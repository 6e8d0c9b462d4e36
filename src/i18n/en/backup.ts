export const backup = {
  sheetTitle: 'Merge or replace?',
  contentsWithDate: '{{contents}}, exported {{date}}',
  modes: {
    merge: {
      title: 'Merge',
      description: 'Keep your interviews and settings. The newer copy of each one wins.',
      done: 'Backup merged',
    },
    replace: {
      title: 'Replace',
      description: "Use only the backup's interviews and settings.",
      done: 'Backup restored',
    },
  },
  changes: { added: 'Adds {{count}}', updated: 'Updates {{count}}', removed: 'Removes {{count}}' },
  replaceDialog: {
    title: 'Replace your data?',
    message: "The backup will replace your interviews and settings. This can't be undone.",
    messageWithRemovals_one:
      'The backup will replace your interviews and settings. ' +
      "{{count}} interview that isn't in it will be deleted. This can't be undone.",
    messageWithRemovals_other:
      'The backup will replace your interviews and settings. ' +
      "{{count}} interviews that aren't in it will be deleted. This can't be undone.",
  },
  invalid: { title: 'Not a valid backup', message: '{{cause}} Nothing was changed.' },
  errors: {
    unreadable: "This file couldn't be read as text.",
    too_large: 'This file is too large to be a backup.',
    not_json: "This file isn't JSON, or it is incomplete.",
    wrong_format: "This file isn't an interview backup.",
    newer_version: 'This file is from a newer version. Update NextRound to import it.',
    too_many_interviews: 'This file has more than {{maxCount}} interviews.',
    invalid_field: '“{{field}}” is missing or not valid.',
    invalid_record: 'In interview {{recordNumber}}, “{{field}}” is missing or not valid.',
    duplicate_id: 'Interview {{recordNumber}} has the same “id” as an earlier one.',
  },
  mergeLimit: {
    title: 'Too many interviews',
    message:
      'NextRound holds up to {{maxCount}}. Delete some, then merge again. Nothing was changed.',
  },
  partialExport: {
    title_one: "{{count}} interview can't be read",
    title_other: "{{count}} interviews can't be read",
    message: 'Damaged records stay on this phone, but are left out of the backup.',
    confirm: 'Export the rest',
  },
  exportFailed: "Couldn't export the backup. Try again.",
  importFailed: "Couldn't import the backup. Nothing was changed.",
};
