import type {
  NotificationContent,
  NotificationLabels,
  NotificationPress,
  NotificationScheduler,
  Reminder,
  ReminderPermissions,
  ReminderSettingsPage,
} from '../../src/services/NotificationScheduler';

/** iOS drops further notifications without an error. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;

interface PendingReminder extends Reminder {
  isExact: boolean;
  /** False when the reminder is listed as pending but has no alarm, and so never fires. */
  isArmed: boolean;
}

export class FakeNotificationScheduler implements NotificationScheduler {
  permissions: ReminderPermissions = {
    areNotificationsAllowed: true,
    areExactAlarmsAllowed: true,
    isBatteryRestricted: false,
    hasVendorPowerSettings: false,
  };
  /** The user's answer to the system prompt. False leaves `permissions` as they are. */
  grantsPermissionOnRequest = false;
  failsScheduling = false;
  /** iOS rejects a reminder while notifications are not allowed; Android accepts it. */
  requiresPermissionToSchedule = false;
  labels: NotificationLabels | null = null;
  pendingReminders: PendingReminder[] = [];
  /** The id of every `scheduleReminder` call that resolved, in order. */
  scheduledIds: string[] = [];
  cancelledIds: string[] = [];
  /** Fired reminders and test notifications. */
  displayedNotifications: NotificationContent[] = [];
  openedSettingsPages: ReminderSettingsPage[] = [];
  permissionRequestCount = 0;

  private pressListener: ((press: NotificationPress) => void) | null = null;
  private queuedPresses: NotificationPress[] = [];

  async registerLabels(labels: NotificationLabels) {
    this.labels = labels;
  }

  async getPermissions() {
    return { ...this.permissions };
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.grantsPermissionOnRequest) {
      this.permissions.areNotificationsAllowed = true;
    }
  }

  async openSettings(page: ReminderSettingsPage) {
    this.openedSettingsPages.push(page);
  }

  async getPendingIds() {
    return this.pendingReminders.map(reminder => reminder.id);
  }

  async scheduleReminder(reminder: Reminder, { isExact }: { isExact: boolean }) {
    this.assertAvailable();
    if (reminder.fireAtMs <= Date.now()) {
      throw new Error(`fireAtMs ${reminder.fireAtMs} is not in the future`);
    }
    this.scheduledIds.push(reminder.id);
    this.removePendingReminders([reminder.id]);
    if (this.pendingReminders.length < MAX_PENDING_NOTIFICATION_COUNT) {
      const isArmed = !isExact || this.permissions.areExactAlarmsAllowed !== false;
      this.pendingReminders.push({ ...reminder, isExact, isArmed });
      this.pendingReminders.sort((first, second) => first.fireAtMs - second.fireAtMs);
    }
  }

  async cancelReminders(ids: string[]) {
    this.cancelledIds.push(...ids);
    this.removePendingReminders(ids);
  }

  async displayNotification(content: NotificationContent) {
    this.assertAvailable();
    this.postNotification(content);
  }

  subscribeToPresses(listener: (press: NotificationPress) => void) {
    this.pressListener = listener;
    this.queuedPresses.splice(0).forEach(press => listener(press));
    return () => {
      this.pressListener = null;
    };
  }

  /** Before the app has subscribed, this is the press that causes a cold start. */
  pressNotification(press: NotificationPress): void {
    if (this.pressListener === null) {
      this.queuedPresses.push(press);
    } else {
      this.pressListener(press);
    }
  }

  /** Does what the system does when the clock reaches an armed reminder. */
  fireDueReminders(): void {
    const dueReminders = this.pendingReminders.filter(
      reminder => reminder.isArmed && reminder.fireAtMs <= Date.now(),
    );
    this.removePendingReminders(dueReminders.map(reminder => reminder.id));
    dueReminders.forEach(reminder => this.postNotification(reminder));
  }

  /** An Android force-stop clears the alarms, but their ids stay listed as pending. */
  forceStopApp(): void {
    this.pendingReminders = this.pendingReminders.map(reminder => ({
      ...reminder,
      isArmed: false,
    }));
  }

  private assertAvailable(): void {
    if (this.failsScheduling) {
      throw new Error('The notification service is unavailable');
    }
    if (this.requiresPermissionToSchedule && !this.permissions.areNotificationsAllowed) {
      throw new Error('Notifications are not allowed for this application');
    }
    if (this.labels === null) {
      throw new Error('The channel does not exist: registerLabels was not called');
    }
  }

  private postNotification({ title, body }: NotificationContent): void {
    if (this.permissions.areNotificationsAllowed) {
      this.displayedNotifications.push({ title, body });
    }
  }

  private removePendingReminders(ids: string[]): void {
    this.pendingReminders = this.pendingReminders.filter(reminder => !ids.includes(reminder.id));
  }
}
