export interface ReminderPermissions {
  /** False before the first request too: Android cannot tell "never asked" from "denied". */
  areNotificationsAllowed: boolean;
  /** Null on systems without this setting. */
  areExactAlarmsAllowed: boolean | null;
  /** Null on systems without this setting. */
  isBatteryRestricted: boolean | null;
  hasVendorPowerSettings: boolean;
}

export type ReminderSettingsPage = 'notifications' | 'exact_alarms' | 'battery' | 'vendor_power';

export type NotificationAction = 'open_link' | 'copy_id';

export interface NotificationLabels {
  channelName: string;
  actionTitles: Record<NotificationAction, string>;
}

export interface NotificationContent {
  title: string;
  body: string;
}

export interface Reminder extends NotificationContent {
  id: string;
  interviewId: string;
  fireAtMs: number;
  actions: NotificationAction[];
}

export interface NotificationPress {
  interviewId: string;
  /** Null for a press on the notification itself. */
  action: NotificationAction | null;
}

export interface NotificationScheduler {
  /** Creates the channel and the action buttons. Call it before scheduling or displaying. */
  registerLabels(labels: NotificationLabels): Promise<void>;
  getPermissions(): Promise<ReminderPermissions>;
  requestPermission(): Promise<void>;
  openSettings(page: ReminderSettingsPage): Promise<void>;
  /** A listed id does not prove that its alarm is armed: a force-stop clears only the alarms. */
  getPendingIds(): Promise<string[]>;
  /**
   * Replaces a pending reminder with the same id. Rejects when `fireAtMs` is not in the future.
   * Android drops an exact alarm without an error when exact alarms are not allowed.
   */
  scheduleReminder(reminder: Reminder, options: { isExact: boolean }): Promise<void>;
  cancelReminders(ids: string[]): Promise<void>;
  displayNotification(content: NotificationContent): Promise<void>;
  /** Presses from before the subscription, such as a cold start's, are delivered first. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}
