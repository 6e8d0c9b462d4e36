import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { NotificationLabels, NotificationScheduler } from '../../NotificationScheduler';
import { buildAndroidChannel, buildIosCategories, buildNotification } from './notificationPayloads';
import { listenForPresses } from './notificationPresses';
import { getReminderPermissions, openReminderSettings } from './reminderPermissions';

export function createNativeNotificationScheduler(): NotificationScheduler {
  let registeredLabels: NotificationLabels | null = null;

  function getRegisteredLabels(): NotificationLabels {
    if (registeredLabels === null) {
      throw new Error(
        'registerLabels must resolve before a notification is scheduled or displayed',
      );
    }
    return registeredLabels;
  }

  return {
    getPermissions: getReminderPermissions,
    openSettings: openReminderSettings,
    subscribeToPresses: listenForPresses(),

    async registerLabels(labels) {
      // Each call does nothing on the other system.
      await notifee.createChannel(buildAndroidChannel(labels));
      await notifee.setNotificationCategories(buildIosCategories(labels));
      registeredLabels = labels;
    },

    async requestPermission() {
      await notifee.requestPermission();
    },

    getPendingIds() {
      return notifee.getTriggerNotificationIds();
    },

    async scheduleReminder(reminder, { isExact }) {
      await notifee.createTriggerNotification(
        {
          ...buildNotification(reminder, reminder.actions, getRegisteredLabels()),
          id: reminder.id,
          data: { interviewId: reminder.interviewId },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.fireAtMs,
          // Doze defers notifee's defaults, WorkManager and SET_EXACT.
          alarmManager: {
            type: isExact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    cancelReminders(ids) {
      return notifee.cancelTriggerNotifications(ids);
    },

    async displayNotification(content) {
      await notifee.displayNotification(buildNotification(content, [], getRegisteredLabels()));
    },
  };
}
