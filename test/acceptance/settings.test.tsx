import { screen } from '@testing-library/react-native';
import { SAMPLE_CALENDARS } from '../../dev/sampleCalendars';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { relaunchApp, renderApp } from '../renderApp';
import { readStoredInterviews } from '../seedStorage';
import { pressButton, pressByRole, returnToForeground, typeText } from '../userActions';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openSettings(interviews) {
  await renderApp({ services, interviews });
  await pressButton('Settings');
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

it('explains that extraction is processed without identity', async () => {
  await openSettings();

  expect(screen.getByText(/processed without your identity/)).toBeOnTheScreen();
});

it('keeps the chosen display zone after a relaunch', async () => {
  await openSettings();

  await pressButton('Display time zone');
  await typeText('City, country or abbreviation', 'Tokyo');
  await pressByRole('radio', 'Tokyo');
  await relaunchApp(services);
  await pressButton('Settings');

  expect(getRow('Display time zone')).toHaveTextContent(/Tokyo/);
});

describe('default reminders', () => {
  beforeEach(() => openSettings());

  it('preselects them in a new interview', async () => {
    await pressByRole('checkbox', '10 min');
    await pressByRole('checkbox', '1 day');

    await pressButton('Back');
    await pressButton('Enter manually');

    expect(screen.getByRole('checkbox', { name: '10 min' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: '1 day' })).toBeChecked();
  });

  it('keeps the old choice and says so when the write fails', async () => {
    services.keyValueStore.failsWrites = true;

    await pressByRole('checkbox', '1 day');

    expect(screen.getByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '1 day' })).not.toBeChecked();
  });
});

describe('target calendar', () => {
  it('shows the chosen calendar', async () => {
    services.systemCalendar.calendars = SAMPLE_CALENDARS;
    await openSettings();

    await pressButton('Calendar');
    await pressByRole('radio', 'Family');

    expect(getRow('Calendar')).toHaveTextContent(/Family/);
  });

  it('does not ask for permission merely to show Settings', async () => {
    services.systemCalendar.isPermissionGranted = false;

    await openSettings();

    expect(services.systemCalendar.permissionRequestCount).toBe(0);
  });

  it('leads to the system settings after a denial', async () => {
    services.systemCalendar.isPermissionGranted = false;
    await openSettings();

    await pressButton('Calendar');
    await pressButton('Open Settings');

    expect(services.linking.appSettingsOpenCount).toBe(1);
  });
});

describe('Check reminders', () => {
  it.each([
    [{}, /Ready$/],
    [{ areNotificationsAllowed: false }, /Off$/],
    [{ areExactAlarmsAllowed: false }, /Check$/],
    [{ isBatteryRestricted: true }, /Ready$/],
  ])('summarizes %j as %s', async (permissions, expectedStatus) => {
    Object.assign(services.notificationScheduler.permissions, permissions);

    await openSettings();

    expect(getRow('Check reminders')).toHaveTextContent(expectedStatus);
  });

  it.each([
    [{ areExactAlarmsAllowed: false }, 'Allow', 'exact_alarms'],
    [{ isBatteryRestricted: true }, 'Change', 'battery'],
    [{ hasVendorPowerSettings: true }, 'Background activity', 'vendor_power'],
  ])('leads from %j through "%s" to the %s page', async (permissions, label, expectedPage) => {
    Object.assign(services.notificationScheduler.permissions, permissions);
    await openSettings();

    await pressButton('Check reminders');
    await pressButton(label);

    expect(services.notificationScheduler.openedSettingsPages).toEqual([expectedPage]);
  });

  it('shows the new state on returning from the system settings', async () => {
    const { permissions } = services.notificationScheduler;
    permissions.isBatteryRestricted = true;
    await openSettings();
    await pressButton('Check reminders');

    permissions.isBatteryRestricted = false;
    await returnToForeground();

    expect(screen.getByText('Not restricted')).toBeOnTheScreen();
  });

  it('omits the checks that iOS does not have', async () => {
    Object.assign(services.notificationScheduler.permissions, {
      areExactAlarmsAllowed: null,
      isBatteryRestricted: null,
    });
    await openSettings();

    await pressButton('Check reminders');

    expect(screen.getAllByText(/^(Notifications|Alarms & reminders|Battery)$/)).toHaveLength(1);
  });

  it('sends a test notification', async () => {
    await openSettings();

    await pressButton('Check reminders');
    await pressButton('Send a test notification');

    expect(services.notificationScheduler.displayedNotifications).toMatchObject([
      { title: 'Test reminder' },
    ]);
  });
});

describe('Delete all interviews', () => {
  const interview = buildInterview({ calendarEventId: '5' });

  beforeEach(async () => {
    services.systemCalendar.events = [{ id: '5', notes: interview.id }];
    await openSettings([interview]);
    await pressButton('Delete all interviews');
  });

  it('leaves no trace of them in storage', async () => {
    await pressButton('Delete all');

    expect([...services.keyValueStore.entries.values()].join()).not.toContain('Acme');
  });

  it('removes their calendar events', async () => {
    await pressButton('Delete all');

    expect(services.systemCalendar.events).toEqual([]);
  });

  it('keeps their calendar events on request', async () => {
    await pressByRole('checkbox', 'Also remove them from my calendar');
    await pressButton('Delete all');

    expect(services.systemCalendar.events).toHaveLength(1);
  });

  it('deletes nothing when it is not confirmed', async () => {
    await pressButton('Cancel');

    expect(await readStoredInterviews(services.keyValueStore)).toEqual([interview]);
  });

  it('keeps the calendar events and says so when the write fails', async () => {
    services.keyValueStore.failsWrites = true;

    await pressButton('Delete all');

    expect(screen.getByText("Couldn't delete. Nothing was changed.")).toBeOnTheScreen();
    expect(services.systemCalendar.events).toHaveLength(1);
  });
});
