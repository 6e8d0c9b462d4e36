export const importing = {
  title: 'Add interview',
  textLabel: 'Invitation text',
  placeholder: 'Paste the email or message here, in English or Chinese.',
  paste: 'Paste from clipboard',
  clear: 'Clear',
  clipboardEmpty: 'There is no text on the clipboard',
  overLimit: 'Too long to extract. Keep the part with the interview details.',
  chooseScreenshot: 'Choose screenshot',
  replaceScreenshot: 'Choose another screenshot',
  removeScreenshot: 'Remove screenshot',
  screenshotLabel: 'Chosen screenshot',
  extract: 'Extract',
  offlineButton: 'Offline – enter manually',
  readingText: 'Reading your invitation…',
  readingScreenshot: 'Reading your screenshot…',
  readingHint: 'This takes a few seconds.',
  nextRound: 'Next round at {{company}}',
  privacy: "Sent to our server only to read the details. It isn't stored or linked to you.",
  longScreenshot: {
    title: 'This screenshot is very long',
    message: 'Its text may be too small to read. Crop it to the invitation, or paste the text.',
  },
  inputKept: { text: 'Your text is still here.', screenshot: 'Your screenshot is still here.' },
  failures: {
    offline: {
      title: "You're offline",
      message: '{{inputKept}} Connect and try again, or enter the details yourself.',
    },
    unreachable: {
      title: "Couldn't reach our server",
      message: '{{inputKept}} Check your connection, or enter the details yourself.',
    },
    timeout: {
      title: 'That took too long',
      message: '{{inputKept}} Try again, or enter the details yourself.',
    },
    server_busy: {
      title: 'Our server is busy',
      message: '{{inputKept}} Try again in a moment, or enter the details yourself.',
    },
    server_error: {
      title: 'Something went wrong on our side',
      message: '{{inputKept}} Try again, or enter the details yourself.',
    },
    too_large: {
      title: 'This is too large to send',
      message: 'Cut it down to the invitation, or enter the details yourself.',
    },
    unreadable_image: {
      title: "Couldn't read this screenshot",
      message: 'Choose a sharper one, paste the text, or enter the details yourself.',
    },
    nothing_found: {
      title: 'No interview details found',
      message: '{{inputKept}} Check that it has the invitation, or enter the details yourself.',
    },
  },
  pickFailures: {
    permission_denied: {
      title: 'Photo access is off',
      message: 'Allow it in Settings to choose a screenshot. You can still paste text.',
    },
    unreadable: {
      title: "Couldn't open that image",
      message: 'Choose another one, or paste the text.',
    },
  },
  match: {
    titles: {
      selection: 'Which interview is this about?',
      reschedule: 'Is this a new time for a saved interview?',
      update: 'Are these new details for a saved interview?',
      related: 'Is this a new interview?',
      duplicate: 'This interview is already saved',
      cancellation: 'Was this interview cancelled?',
    },
    relatedHint: 'It resembles a saved one. Updating that one would change it as shown.',
    change: '{{field}}: from {{oldValue}} to {{newValue}}',
    emptyValue: 'None',
    update: 'Update saved interview',
    add: 'Add as a new interview',
    open: 'Open saved interview',
    markCancelled: 'Mark as cancelled',
  },
  unmatchedCancellation: {
    title: 'This looks like a cancellation',
    message: "It doesn't match any of your upcoming interviews, so nothing was changed.",
    confirm: 'Add anyway',
  },
};
