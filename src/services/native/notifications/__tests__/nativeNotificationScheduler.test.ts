import { existsSync } from 'node:fs';
import { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native/jest-mock';
import { LABELS, loadScheduler } from './loadScheduler';

const REMINDER = {
  id: 'reminder-1',
  interviewId: 'interview-1',
  fireAtMs: Date.parse('2027-05-12T05:50:00.000Z'),
  title: 'Acme in 10 min',
  body: '14:00 · Zoom',
  actions: ['open_link', 'copy_id'],
};

async function loadRegisteredScheduler(platform) {
  const { scheduler, nativeModule } = loadScheduler(platform);
  await scheduler.registerLabels(LABELS);
  return { scheduler, nativeModule };
}

async function scheduleReminder(platform, overrides = {}, options = { isExact: true }) {
  const { scheduler, nativeModule } = await loadRegisteredScheduler(platform);
  await scheduler.scheduleReminder({ ...REMINDER, ...overrides }, options);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger, nativeModule };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-05-12T05:00:00.000Z'));
});

describe('registerLabels', () => {
  it('creates the Android channel with sound and high importance', async () => {
    const { nativeModule } = await loadRegisteredScheduler('android');

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'reminders',
      name: 'Interview reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  it('is required before scheduling', async () => {
    const { scheduler } = loadScheduler('android');

    await expect(scheduler.scheduleReminder(REMINDER, { isExact: true })).rejects.toThrow(
      'registerLabels must resolve',
    );
  });
});

describe.each(['android', 'ios'])('scheduleReminder on %s', platform => {
  it('passes the id, the text and the interview id', async () => {
    const { notification } = await scheduleReminder(platform);

    expect(notification).toMatchObject({
      id: 'reminder-1',
      title: 'Acme in 10 min',
      body: '14:00 · Zoom',
      data: { interviewId: 'interview-1' },
    });
  });

  it('fires once, at fireAtMs', async () => {
    const { trigger } = await scheduleReminder(platform);

    expect(trigger).toMatchObject({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-05-12T05:50:00.000Z'),
      repeatFrequency: -1,
    });
  });

  it('plays the default sound', async () => {
    const { notification } = await scheduleReminder(platform);

    expect(notification[platform].sound).toBe('default');
  });

  it('rejects, instead of throwing, when fireAtMs is not in the future', async () => {
    const { scheduler } = await loadRegisteredScheduler(platform);

    const result = scheduler.scheduleReminder(
      { ...REMINDER, fireAtMs: Date.now() },
      { isExact: true },
    );

    await expect(result).rejects.toThrow('must be in the future');
  });
});

describe('an Android reminder', () => {
  it.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('uses a while-idle alarm when isExact is %s', async (isExact, expectedType) => {
    const { trigger } = await scheduleReminder('android', {}, { isExact });

    expect(trigger.alarmManager).toEqual({ type: expectedType });
  });

  it('posts to the reminders channel', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.channelId).toBe('reminders');
  });

  it('escapes its text as HTML', async () => {
    const { notification } = await scheduleReminder('android', {
      title: 'AT&T <Labs>',
      body: '<b>R&D</b>\nZoom',
    });

    expect(notification).toMatchObject({
      title: 'AT&amp;T &lt;Labs&gt;',
      body: '&lt;b&gt;R&amp;D&lt;/b&gt;<br>Zoom',
      android: { style: { text: '&lt;b&gt;R&amp;D&lt;/b&gt;<br>Zoom' } },
    });
  });

  it('launches the app on a press', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it('has a button that launches the app for each action', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.actions).toEqual([
      { title: 'Open link', pressAction: { id: 'open_link', launchActivity: 'default' } },
      { title: 'Copy ID', pressAction: { id: 'copy_id', launchActivity: 'default' } },
    ]);
  });

  it('names a small icon that the Android project contains', async () => {
    const { notification } = await scheduleReminder('android');

    const iconPath = `android/app/src/main/res/drawable/${notification.android.smallIcon}.xml`;
    expect(existsSync(iconPath)).toBe(true);
  });
});

describe('an iOS reminder', () => {
  const OPEN_LINK_BUTTON = { id: 'open_link', title: 'Open link', foreground: true };
  const COPY_ID_BUTTON = { id: 'copy_id', title: 'Copy ID', foreground: true };

  it('does not escape its text', async () => {
    const { notification } = await scheduleReminder('ios', { title: 'AT&T <Labs>' });

    expect(notification.title).toBe('AT&T <Labs>');
  });

  it('is time sensitive', async () => {
    const { notification } = await scheduleReminder('ios');

    expect(notification.ios.interruptionLevel).toBe('timeSensitive');
  });

  it.each([
    [[], undefined],
    [['open_link'], [OPEN_LINK_BUTTON]],
    [['copy_id'], [COPY_ID_BUTTON]],
    [
      ['open_link', 'copy_id'],
      [OPEN_LINK_BUTTON, COPY_ID_BUTTON],
    ],
    [
      ['copy_id', 'open_link'],
      [OPEN_LINK_BUTTON, COPY_ID_BUTTON],
    ],
  ])('gets the buttons for actions %j from its category', async (actions, expectedButtons) => {
    const { notification, nativeModule } = await scheduleReminder('ios', { actions });

    const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
    const category = categories.find(({ id }) => id === notification.ios.categoryId);
    expect(category?.actions).toEqual(expectedButtons);
  });
});

describe('pending reminders', () => {
  it('are listed by id', async () => {
    const { scheduler } = loadScheduler('ios', {
      nativeResults: { getTriggerNotificationIds: ['reminder-1'] },
    });

    expect(await scheduler.getPendingIds()).toEqual(['reminder-1']);
  });

  it.each([[['reminder-1', 'reminder-2']], [[]]])('are cancelled only for ids %j', async ids => {
    const { scheduler, nativeModule } = loadScheduler('ios');

    await scheduler.cancelReminders(ids);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(ids);
  });
});

describe('displayNotification', () => {
  it('posts to the reminders channel without buttons', async () => {
    const { scheduler, nativeModule } = await loadRegisteredScheduler('android');

    await scheduler.displayNotification({ title: 'Test', body: 'Reminders work' });

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Test',
      body: 'Reminders work',
      android: { channelId: 'reminders' },
    });
    expect(nativeModule.displayNotification.mock.lastCall[0].android.actions).toBeUndefined();
  });
});
