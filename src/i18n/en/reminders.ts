export const reminders = {
  notification: {
    channelName: 'Interview reminders',
    title: 'Interview: {{name}}',
    time: '{{dateTime}} ({{city}})',
  },
  banner: {
    notifications_denied: {
      title: 'Reminders are off',
      message: 'Allow notifications to get them.',
    },
    sync_failed: {
      title: "Some reminders aren't set",
      message: 'Your interviews are saved.',
    },
    exact_alarms_denied: {
      title: 'Reminders may be late',
      message: 'Allow alarms to get them on time.',
    },
  },
  fixes: {
    notifications: 'Turn on',
    exact_alarms: 'Allow',
    battery: 'Change',
    retry_sync: 'Retry',
  },
  statuses: { ready: 'Ready', needs_check: 'Check', off: 'Off' },
  checkTitle: 'Check reminders',
  checkSubtitle: 'What they need to arrive on time.',
  checks: {
    notifications: {
      title: 'Notifications',
      passed: 'Allowed',
      failed: "Off. You won't get reminders.",
    },
    exact_alarms: {
      title: 'Alarms & reminders',
      passed: 'Allowed',
      failed: 'Off. Reminders can be an hour late.',
    },
    battery: {
      title: 'Battery',
      passed: 'Not restricted',
      failed: 'Restricted. Reminders can be late.',
    },
    retry_sync: {
      title: 'Scheduled reminders',
      passed: 'Up to date',
      failed: "Some couldn't be set.",
    },
  },
  vendorPower: {
    title: 'Background activity',
    subtitle: 'Let NextRound start automatically, or this phone may block reminders.',
  },
  test: {
    send: 'Send a test notification',
    title: 'Test reminder',
    body: 'Your interview reminders will look and sound like this.',
    sent: 'Test notification sent',
    failed: "Couldn't send the test notification",
  },
  syncFailed: "Couldn't set your reminders",
  openSettingsFailed: "Couldn't open your phone's settings",
};
