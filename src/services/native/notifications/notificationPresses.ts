import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationAction,
  NotificationPress,
  NotificationScheduler,
} from '../../NotificationScheduler';

function parseAction(pressActionId: string): NotificationAction | null {
  return pressActionId === 'open_link' || pressActionId === 'copy_id' ? pressActionId : null;
}

/**
 * Starts listening at once, because notifee discards an event that has no handler, and queues the
 * presses until the returned function adds a listener.
 */
export function listenForPresses(): NotificationScheduler['subscribeToPresses'] {
  const listeners = new Set<(press: NotificationPress) => void>();
  const queuedPresses: NotificationPress[] = [];
  const pressedNotificationIds = new Set<string>();

  function flushQueue() {
    if (listeners.size === 0) {
      return;
    }
    for (const press of queuedPresses.splice(0)) {
      listeners.forEach(listener => listener(press));
    }
  }

  function enqueuePress({ notification, pressAction }: EventDetail) {
    const interviewId = notification?.data?.interviewId;
    // An initial notification without a pressAction is an old intent that Android has replayed.
    if (!notification?.id || !pressAction || typeof interviewId !== 'string') {
      return;
    }
    // Android reports a cold start's press twice. A real press dismisses its notification.
    if (pressedNotificationIds.has(notification.id)) {
      return;
    }
    pressedNotificationIds.add(notification.id);
    queuedPresses.push({ interviewId, action: parseAction(pressAction.id) });
    flushQueue();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      enqueuePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers a cold start's press as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initialNotification => {
      if (initialNotification) {
        enqueuePress(initialNotification);
      }
    });
  }

  return listener => {
    listeners.add(listener);
    flushQueue();
    return () => {
      listeners.delete(listener);
    };
  };
}
