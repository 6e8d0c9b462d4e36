export const LABELS = {
  channelName: 'Interview reminders',
  actionTitles: { open_link: 'Open link', copy_id: 'Copy ID' },
};

const EVENT_NAME = 'app.notifee.notification-event';

const DEFAULT_NATIVE_RESULTS = {
  cancelAllNotificationsWithIds: null,
  cancelTriggerNotificationsWithIds: null,
  createChannel: null,
  createTriggerNotification: null,
  displayNotification: null,
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  getPowerManagerInfo: { activity: null },
  getTriggerNotificationIds: [],
  isBatteryOptimizationEnabled: false,
  isChannelBlocked: false,
  openAlarmPermissionSettings: null,
  openBatteryOptimizationSettings: null,
  openNotificationSettings: null,
  openPowerManagerSettings: null,
  requestPermission: { authorizationStatus: 1 },
  setNotificationCategories: null,
};

/**
 * Replaces only notifee's native module, so that notifee's own validation runs on every call.
 * notifee reads Platform.OS when it is imported, so each test loads it again.
 */
export function loadScheduler(platform, { apiLevel = 34, nativeResults = {} } = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  const nativeModule = { ANDROID_API_LEVEL: apiLevel, addListener() {}, removeListeners() {} };
  for (const [methodName, result] of Object.entries({
    ...DEFAULT_NATIVE_RESULTS,
    ...nativeResults,
  })) {
    nativeModule[methodName] = jest.fn().mockResolvedValue(result);
  }
  NativeModules.NotifeeApiModule = nativeModule;

  return {
    scheduler: require('../nativeNotificationScheduler').createNativeNotificationScheduler(),
    nativeModule,
    Linking,
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitHeadlessEvent: event => AppRegistry.startHeadlessTask(1, EVENT_NAME, event),
  };
}
