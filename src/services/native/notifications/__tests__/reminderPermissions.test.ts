import { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native/jest-mock';
import { loadScheduler } from './loadScheduler';

function getPermissions(platform, nativeResults) {
  return loadScheduler(platform, { nativeResults }).scheduler.getPermissions();
}

describe('getPermissions', () => {
  it('reports no Android settings on iOS', async () => {
    expect(await getPermissions('ios')).toEqual({
      areNotificationsAllowed: true,
      areExactAlarmsAllowed: null,
      isBatteryRestricted: null,
      hasVendorPowerSettings: false,
    });
  });

  it('reports an unrestricted Android phone', async () => {
    expect(await getPermissions('android')).toEqual({
      areNotificationsAllowed: true,
      areExactAlarmsAllowed: true,
      isBatteryRestricted: false,
      hasVendorPowerSettings: false,
    });
  });

  it.each(['DENIED', 'NOT_DETERMINED'])('reads the status %s as not allowed', async status => {
    const permissions = await getPermissions('ios', {
      getNotificationSettings: { authorizationStatus: AuthorizationStatus[status] },
    });

    expect(permissions.areNotificationsAllowed).toBe(false);
  });

  it('reads a blocked channel as not allowed', async () => {
    const permissions = await getPermissions('android', { isChannelBlocked: true });

    expect(permissions.areNotificationsAllowed).toBe(false);
  });

  it('reports denied exact alarms', async () => {
    const permissions = await getPermissions('android', {
      getNotificationSettings: { android: { alarm: AndroidNotificationSetting.DISABLED } },
    });

    expect(permissions.areExactAlarmsAllowed).toBe(false);
  });

  it('reports no exact alarm setting before Android 12', async () => {
    const { scheduler } = loadScheduler('android', { apiLevel: 30 });

    expect((await scheduler.getPermissions()).areExactAlarmsAllowed).toBeNull();
  });

  it('reports battery optimization', async () => {
    const permissions = await getPermissions('android', { isBatteryOptimizationEnabled: true });

    expect(permissions.isBatteryRestricted).toBe(true);
  });

  it("reports a vendor's power manager", async () => {
    const permissions = await getPermissions('android', {
      getPowerManagerInfo: { activity: 'AutoStartManagementActivity' },
    });

    expect(permissions.hasVendorPowerSettings).toBe(true);
  });
});

describe('requestPermission', () => {
  it('asks iOS for alerts with sound', async () => {
    const { scheduler, nativeModule } = loadScheduler('ios');

    await scheduler.requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, provisional: false }),
    );
  });
});

describe('openSettings', () => {
  it.each([
    ['notifications', 'openNotificationSettings'],
    ['exact_alarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
    ['vendor_power', 'openPowerManagerSettings'],
  ])('opens the %s page on Android with %s', async (page, expectedMethodName) => {
    const { scheduler, nativeModule } = loadScheduler('android');

    await scheduler.openSettings(page);

    expect(nativeModule[expectedMethodName]).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings for notifications on iOS", async () => {
    const { scheduler, Linking } = loadScheduler('ios');

    await scheduler.openSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
