import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { ReminderPermissions, ReminderSettingsPage } from '../../NotificationScheduler';
import { CHANNEL_ID } from './notificationPayloads';

/** Android 12. Earlier versions always allow exact alarms. */
const EXACT_ALARM_SETTING_API_LEVEL = 31;

export async function getReminderPermissions(): Promise<ReminderPermissions> {
  const settings = await notifee.getNotificationSettings();
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS !== 'android') {
    return {
      areNotificationsAllowed: isAuthorized,
      areExactAlarmsAllowed: null,
      isBatteryRestricted: null,
      hasVendorPowerSettings: false,
    };
  }

  const [isChannelBlocked, isBatteryRestricted, powerManagerInfo] = await Promise.all([
    notifee.isChannelBlocked(CHANNEL_ID),
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  return {
    areNotificationsAllowed: isAuthorized && !isChannelBlocked,
    areExactAlarmsAllowed:
      Platform.Version >= EXACT_ALARM_SETTING_API_LEVEL
        ? settings.android.alarm === AndroidNotificationSetting.ENABLED
        : null,
    isBatteryRestricted,
    hasVendorPowerSettings: Boolean(powerManagerInfo.activity),
  };
}

export function openReminderSettings(page: ReminderSettingsPage): Promise<void> {
  switch (page) {
    case 'notifications':
      // openNotificationSettings does nothing on iOS.
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    case 'exact_alarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
    case 'vendor_power':
      return notifee.openPowerManagerSettings();
  }
}
