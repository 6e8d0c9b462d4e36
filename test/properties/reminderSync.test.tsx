import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { AppProviders } from '../../src/contexts/AppProviders';
import { useStorage } from '../../src/contexts/StorageContext';
import { OUTCOMES } from '../../src/domain/interview';
import { MINUTE_MS } from '../../src/domain/timeRange';
import { importBackup } from '../../src/features/backup/importBackup';
import { useReminderSync } from '../../src/features/reminders';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { PHONE_METRICS } from '../phoneMetrics';
import { readStoredInterviews, readStoredSettings, seedStorage } from '../seedStorage';
import { flushUpdates, returnToForeground } from '../userActions';
import { PROPERTY_SEED, reminderOffsetsArbitrary } from './arbitraries';

// Interviews start on whole minutes and the clock stays near second 30, so no reminder is borderline.
const FIRST_MINUTE_MS = Date.parse('2027-05-12T00:00:00.000Z');
const LAUNCH_TIME_MS = Date.parse('2027-05-12T02:00:30.000Z');

const timingArbitrary = fc.record({
  startUtc: fc
    .nat(4_000)
    .map(minute => new Date(FIRST_MINUTE_MS + minute * MINUTE_MS).toISOString()),
  reminderOffsetsMin: reminderOffsetsArbitrary,
});

const operationArbitrary = fc.oneof(
  fc.tuple(fc.constant('createInterview'), timingArbitrary),
  fc.tuple(fc.constant('updateInterview'), fc.nat(), timingArbitrary),
  fc.tuple(
    fc.constant('updateInterview'),
    fc.nat(),
    fc.record({ outcome: fc.constantFrom('cancelled', ...OUTCOMES) }),
  ),
  fc.tuple(fc.constant('deleteInterview'), fc.nat()),
  fc.tuple(
    fc.constant('importInterviews'),
    fc.array(timingArbitrary, { maxLength: 50, size: 'max' }),
    fc.constantFrom('merge', 'replace'),
  ),
  fc.tuple(fc.constant('selectTimeZone'), fc.constantFrom('Asia/Shanghai', 'America/New_York')),
  fc.tuple(fc.constant('allowExactAlarms'), fc.boolean()),
  fc.tuple(fc.constant('leaveApp'), fc.nat(600)),
  fc.tuple(fc.constant('forceStopAndRelaunch')),
);

/** The app's providers and its reminder sync, without the screens. */
class PhoneDriver {
  services = createFakeServices();
  scheduler = this.services.notificationScheduler;

  async launchApp() {
    this.app = renderHook(
      () => {
        useReminderSync();
        return useStorage();
      },
      {
        wrapper: ({ children }) => (
          <AppProviders services={this.services} initialMetrics={PHONE_METRICS}>
            {children}
          </AppProviders>
        ),
      },
    );
    await flushUpdates();
  }

  async writeStorage(operation) {
    await act(() => operation(this.app.result.current));
    await flushUpdates();
  }

  async writeInterview(index, operation) {
    const interviews = await readStoredInterviews(this.services.keyValueStore);
    if (interviews.length > 0) {
      const { id } = interviews[index % interviews.length];
      await this.writeStorage(({ interviewRepository }) => operation(interviewRepository, id));
    }
  }

  createInterview(timing) {
    return this.writeStorage(({ interviewRepository }) =>
      interviewRepository.createInterview(buildInterview(timing)),
    );
  }

  updateInterview(index, changes) {
    return this.writeInterview(index, (repository, id) => repository.updateInterview(id, changes));
  }

  deleteInterview(index) {
    return this.writeInterview(index, (repository, id) => repository.deleteInterview(id));
  }

  importInterviews(timings, mode) {
    const backup = { interviews: timings.map(buildInterview) };
    return this.writeStorage(({ interviewRepository }) =>
      importBackup(interviewRepository, backup, mode),
    );
  }

  selectTimeZone(displayTimeZone) {
    return this.writeStorage(({ settingsRepository }) =>
      settingsRepository.updateSettings({ displayTimeZone }),
    );
  }

  allowExactAlarms(areAllowed) {
    this.scheduler.permissions.areExactAlarmsAllowed = areAllowed;
    return returnToForeground();
  }

  leaveApp(durationMin) {
    jest.setSystemTime(Date.now() + durationMin * MINUTE_MS);
    this.scheduler.fireDueReminders();
    return returnToForeground();
  }

  forceStopAndRelaunch() {
    this.app.unmount();
    this.scheduler.forceStopApp();
    return this.launchApp();
  }
}

function listFutureReminders(interviews) {
  return interviews
    .filter(interview => interview.outcome !== 'cancelled')
    .flatMap(({ id, startUtc, reminderOffsetsMin }) =>
      reminderOffsetsMin.map(offsetMin => ({
        interviewId: id,
        fireAtMs: Date.parse(startUtc) - offsetMin * MINUTE_MS,
        startUtc,
      })),
    )
    .filter(reminder => reminder.fireAtMs > Date.now())
    .sort((first, second) => first.fireAtMs - second.fireAtMs);
}

function sortReminders(reminders) {
  return [...reminders].sort(
    (first, second) =>
      first.fireAtMs - second.fireAtMs || first.interviewId.localeCompare(second.interviewId),
  );
}

async function expectSchedulerToMatchStorage({ keyValueStore, notificationScheduler }) {
  const { pendingReminders, permissions } = notificationScheduler;
  const interviews = await readStoredInterviews(keyValueStore);
  const { displayTimeZone } = await readStoredSettings(keyValueStore);
  const expectedReminders = listFutureReminders(interviews)
    .slice(0, 50)
    .map(({ interviewId, fireAtMs, startUtc }) => ({
      interviewId,
      fireAtMs,
      body: expect.stringContaining(moment.tz(startUtc, displayTimeZone).format('HH:mm')),
      isExact: permissions.areExactAlarmsAllowed,
      isArmed: true,
    }));

  expect(sortReminders(pendingReminders)).toMatchObject(sortReminders(expectedReminders));
  expect(interviews.map(interview => interview.notificationIds)).toEqual(
    interviews.map(interview =>
      pendingReminders
        .filter(({ interviewId }) => interviewId === interview.id)
        .map(({ id }) => id),
    ),
  );
}

it('has exactly the soonest 50 reminders armed after any sequence of operations', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 4, maxLength: 15 }),
      async operations => {
        jest.setSystemTime(LAUNCH_TIME_MS);
        const driver = new PhoneDriver();
        await seedStorage(driver.services.keyValueStore, {
          settings: { displayTimeZone: 'Europe/Paris' },
        });
        await driver.launchApp();

        for (const [methodName, ...methodArguments] of operations) {
          await driver[methodName](...methodArguments);
          await expectSchedulerToMatchStorage(driver.services);
        }
        driver.app.unmount();
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 50 },
  );
});
