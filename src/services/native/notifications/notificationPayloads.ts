import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationAction,
  NotificationContent,
  NotificationLabels,
} from '../../NotificationScheduler';

export const CHANNEL_ID = 'reminders';

/** A drawable in android/app/src/main/res. Android posts no notification without its small icon. */
const SMALL_ICON_NAME = 'ic_notification';

/** iOS takes a notification's buttons from a registered category, so each combination needs one. */
const ACTION_COMBINATIONS: NotificationAction[][] = [
  ['open_link'],
  ['copy_id'],
  ['open_link', 'copy_id'],
];

function getCategoryId(actions: NotificationAction[]): string {
  return [...actions].sort().join('+');
}

/** notifee parses the title and the body as HTML on Android only. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** Android fixes a channel's sound and importance at its creation; only the name can change. */
export function buildAndroidChannel(labels: NotificationLabels): AndroidChannel {
  return {
    id: CHANNEL_ID,
    name: labels.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  };
}

export function buildIosCategories(labels: NotificationLabels): IOSNotificationCategory[] {
  return ACTION_COMBINATIONS.map(actions => ({
    id: getCategoryId(actions),
    actions: actions.map(action => ({
      id: action,
      title: labels.actionTitles[action],
      foreground: true,
    })),
  }));
}

export function buildNotification(
  content: NotificationContent,
  actions: NotificationAction[],
  labels: NotificationLabels,
): Notification {
  const body = escapeText(content.body);

  return {
    title: escapeText(content.title),
    body,
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: SMALL_ICON_NAME,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Android 7 has no channels and reads the importance and the sound from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      // A press opens the app only with the id `default` or an explicit launchActivity.
      pressAction: { id: 'default' },
      actions: actions.map(action => ({
        title: labels.actionTitles[action],
        pressAction: { id: action, launchActivity: 'default' },
      })),
    },
    ios: {
      sound: 'default',
      // Delivers the notification during a Focus. NextRound.entitlements enables this level.
      interruptionLevel: 'timeSensitive',
      categoryId: getCategoryId(actions),
    },
  };
}
