import { screen } from '@testing-library/react-native';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { pickStart } from '../formActions';
import { relaunchApp, renderApp } from '../renderApp';
import { readStoredInterviews } from '../seedStorage';
import { pressButton, pressByRole, returnToForeground, typeText } from '../userActions';

/** Starts tomorrow at 10:00 in Berlin. */
const interview = buildInterview({
  company: 'Fernway',
  round: 'Technical',
  platform: 'zoom',
  startUtc: '2027-05-13T08:00:00.000Z',
  reminderOffsetsMin: [10],
});

let services;
let scheduler;

beforeEach(() => {
  services = createFakeServices();
  scheduler = services.notificationScheduler;
});

function launchWithInterview(locale) {
  return renderApp({ services, interviews: [interview], locale });
}

async function saveFirstInterview(wallTime = '2027-05-13T10:00') {
  await renderApp({ services });
  await pressButton('Enter manually');
  await typeText('Company', 'Acme');
  await pickStart(wallTime);
  await pressButton('Save');
}

function listFireTimes() {
  return scheduler.pendingReminders.map(reminder => new Date(reminder.fireAtMs).toISOString());
}

function fireRemindersAt(nowUtc) {
  jest.setSystemTime(Date.parse(nowUtc));
  scheduler.fireDueReminders();
}

describe('scheduling', () => {
  it('notifies 2 min after saving an interview that starts in 12 min', async () => {
    await saveFirstInterview('2027-05-12T13:30');

    fireRemindersAt('2027-05-12T11:19:59.000Z');
    expect(scheduler.displayedNotifications).toEqual([]);
    fireRemindersAt('2027-05-12T11:20:00.000Z');
    expect(scheduler.displayedNotifications).toEqual([
      { title: 'Interview: Acme', body: 'Wed, 12 May · 13:30 (Berlin)' },
    ]);
  });

  it.each([
    ['en', 'Interview: Fernway · Technical', 'Thu, 13 May · 10:00 (Berlin) · Zoom'],
    ['zh', '面试：Fernway · Technical', '5月13日 周四 · 10:00（柏林） · Zoom'],
  ])('names the company, round, time and platform in %s', async (language, title, body) => {
    await launchWithInterview({ language });

    expect(scheduler.pendingReminders).toMatchObject([{ title, body }]);
  });

  it('stores the notification ids without syncing a second time', async () => {
    await launchWithInterview();

    expect(scheduler.scheduledIds).toHaveLength(1);
    expect(await readStoredInterviews(services.keyValueStore)).toEqual([
      { ...interview, notificationIds: scheduler.scheduledIds },
    ]);
  });

  it('moves the reminder when the start is edited', async () => {
    await launchWithInterview();
    await pressButton(/Fernway/);
    await pressButton('Edit');

    await pickStart('2027-05-14T16:00');
    await pressButton('Save');

    expect(listFireTimes()).toEqual(['2027-05-14T13:50:00.000Z']);
  });

  it('adds an offset without cancelling the reminder that stays', async () => {
    await launchWithInterview();
    await pressButton(/Fernway/);
    await pressButton('Edit');

    await pressByRole('checkbox', '1 h');
    await pressButton('Save');

    expect(listFireTimes()).toEqual(['2027-05-13T07:00:00.000Z', '2027-05-13T07:50:00.000Z']);
    expect(scheduler.cancelledIds).toEqual([]);
  });

  it('cancels the reminder of an interview that is marked cancelled', async () => {
    await launchWithInterview();
    await pressButton(/Fernway/);

    await pressButton('Mark outcome');
    await pressByRole('radio', 'Cancelled');

    expect(listFireTimes()).toEqual([]);
  });

  it('rewrites the time when the phone returns in another zone', async () => {
    await launchWithInterview();

    services.deviceLocale.preferences.timeZone = 'Asia/Tokyo';
    await returnToForeground();

    expect(scheduler.pendingReminders[0].body).toBe('Thu, 13 May · 17:00 (Tokyo) · Zoom');
  });

  it('leaves the reminders alone when storage cannot be read', async () => {
    await launchWithInterview();

    services.keyValueStore.failsReads = true;
    await relaunchApp(services);

    expect(listFireTimes()).toEqual(['2027-05-13T07:50:00.000Z']);
  });

  it.each([
    ['keeps', 'before', '2027-05-13T07:55:00.000Z', ['2027-05-13T07:50:00.000Z']],
    ['cancels', 'after', '2027-05-13T08:01:00.000Z', []],
  ])('%s a delayed alarm %s the start', async (_action, _relation, nowUtc, expectedFireTimes) => {
    await launchWithInterview();

    await returnToForeground(nowUtc);

    expect(listFireTimes()).toEqual(expectedFireTimes);
  });
});

describe('without notification permission', () => {
  beforeEach(() => {
    scheduler.permissions.areNotificationsAllowed = false;
  });

  it('neither prompts nor warns at the first launch', async () => {
    await renderApp({ services });

    expect(scheduler.permissionRequestCount).toBe(0);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  it('reports no failure for reminders that iOS rejected before the user allowed them', async () => {
    scheduler.requiresPermissionToSchedule = true;
    await saveFirstInterview();
    // A native call takes long enough for the new permission to render before the sync ends.
    jest
      .spyOn(scheduler, 'getPendingIds')
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 20, [])));

    scheduler.permissions.areNotificationsAllowed = true;
    await returnToForeground();

    expect(screen.queryByText(/Couldn't set your reminders/)).toBeNull();
  });

  it('saves anyway and shows the banner on Upcoming', async () => {
    await saveFirstInterview();
    await pressButton('Back');

    expect(screen.getByText('Acme')).toBeOnTheScreen();
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it('prompts at the first save only', async () => {
    await saveFirstInterview();

    await relaunchApp(services);
    await pressButton(/Acme/);
    await pressButton('Edit');
    await pressButton('Save');

    expect(scheduler.permissionRequestCount).toBe(1);
  });

  it('prompts from the banner when it has never asked', async () => {
    scheduler.grantsPermissionOnRequest = true;
    await launchWithInterview();

    await pressButton('Turn on');

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(scheduler.openedSettingsPages).toEqual([]);
  });

  it('opens the system settings from the banner after a denial', async () => {
    await saveFirstInterview();
    await pressButton('Back');

    await pressButton('Turn on');

    expect(scheduler.openedSettingsPages).toEqual(['notifications']);
  });
});

describe('without exact alarms', () => {
  beforeEach(async () => {
    scheduler.permissions.areExactAlarmsAllowed = false;
    await launchWithInterview();
  });

  it('still notifies, with an inexact alarm', () => {
    fireRemindersAt('2027-05-13T07:50:00.000Z');

    expect(scheduler.displayedNotifications).toHaveLength(1);
  });

  it('leads from the banner to the system setting', async () => {
    await pressButton('Allow');

    expect(scheduler.openedSettingsPages).toEqual(['exact_alarms']);
  });

  it('switches to exact alarms once they are allowed', async () => {
    scheduler.permissions.areExactAlarmsAllowed = true;
    await returnToForeground();

    expect(scheduler.pendingReminders).toMatchObject([{ isExact: true }]);
    expect(screen.queryByText('Reminders may be late')).toBeNull();
  });
});

describe('when the scheduler fails', () => {
  beforeEach(() => {
    scheduler.failsScheduling = true;
  });

  it('keeps the save and tells the user', async () => {
    await saveFirstInterview();

    expect(screen.getByText("Couldn't set your reminders")).toBeOnTheScreen();
    expect(await readStoredInterviews(services.keyValueStore)).toMatchObject([
      { company: 'Acme', notificationIds: [] },
    ]);
  });

  it("schedules the reminder with the banner's Retry", async () => {
    await launchWithInterview();

    scheduler.failsScheduling = false;
    await pressButton('Retry');

    expect(listFireTimes()).toEqual(['2027-05-13T07:50:00.000Z']);
    expect(screen.queryByText("Some reminders aren't set")).toBeNull();
  });
});
