import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildInterview } from '../../../../test/buildInterview';
import { pickStart, pickTimeZone } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { readStoredInterviews } from '../../../../test/seedStorage';
import {
  flushUpdates,
  pressAndroidBack,
  pressButton,
  pressByRole,
  typeText,
} from '../../../../test/userActions';

let services;

async function saveAndReadInterviews() {
  await pressButton('Save');
  return readStoredInterviews(services.keyValueStore);
}

it('asks for the company and the start when an empty form is saved', async () => {
  await renderApp();
  await pressButton('Enter manually');

  await pressButton('Save');

  expect(screen.getByText('Enter the company.')).toBeOnTheScreen();
  expect(screen.getByText('Pick a start time to save.')).toBeOnTheScreen();
});

describe('a new interview', () => {
  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Enter manually');
    await typeText('Company', 'Acme');
    await pickStart('2027-05-13T10:00');
  });

  it('gets the default duration, zone and reminders', async () => {
    expect(await saveAndReadInterviews()).toMatchObject([
      {
        startUtc: '2027-05-13T08:00:00.000Z',
        durationMin: 60,
        eventTimeZone: 'Europe/Berlin',
        reminderOffsetsMin: [10, 60],
        source: 'manual',
      },
    ]);
  });

  it('is saved once after a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readStoredInterviews(services.keyValueStore)).toHaveLength(1);
  });

  it('keeps the entries when the save fails', async () => {
    services.keyValueStore.failsWrites = true;

    await pressButton('Save');
    await pressButton('OK');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
  });

  it('adds https:// to a link without a scheme', async () => {
    await typeText('Meeting link', 'zoom.us/j/123');

    expect(await saveAndReadInterviews()).toMatchObject([{ meetingUrl: 'https://zoom.us/j/123' }]);
  });

  it('rejects a link that is not http or https', async () => {
    await typeText('Meeting link', 'ftp://acme.example/room');

    expect(await saveAndReadInterviews()).toEqual([]);
    expect(screen.getByText(/Enter a web link/)).toBeOnTheScreen();
  });

  it('names the limit of a field that is too long', async () => {
    await typeText('Position', 'a'.repeat(101));

    await pressButton('Save');

    expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen();
  });

  it('takes a duration preset', async () => {
    await pressButton('Duration');
    await pressByRole('radio', '45 min');

    expect(await saveAndReadInterviews()).toMatchObject([{ durationMin: 45 }]);
  });

  it('rejects a custom duration over 480 minutes', async () => {
    await pressButton('Duration');
    await typeText('Other length, in minutes', '481');

    await pressButton('Done');

    expect(screen.getByText('Enter 5 to 480 minutes.')).toBeOnTheScreen();
  });

  it('takes a platform from the sheet', async () => {
    await pressButton('Platform');
    await pressByRole('radio', 'Feishu');

    expect(await saveAndReadInterviews()).toMatchObject([{ platform: 'feishu' }]);
  });

  it('toggles reminder offsets', async () => {
    await pressByRole('checkbox', '1 h');
    await pressByRole('checkbox', '30 min');

    expect(await saveAndReadInterviews()).toMatchObject([{ reminderOffsetsMin: [10, 30] }]);
  });

  it('says so when every chosen reminder is already past', async () => {
    await pickStart('2027-05-12T13:25');

    expect(screen.getByText('These reminder times have already passed.')).toBeOnTheScreen();
  });

  it('keeps the wall time when the zone changes, and shows it in the display zone', async () => {
    await pickTimeZone('New York');

    expect(screen.getByText('Thu, 13 May · 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Thu, 13 May · 16:00 in Berlin')).toBeOnTheScreen();
  });

  it.each([
    ['skipped', '2028-03-26T02:30', /saved as 01:30 \(GMT\+1\)/],
    ['repeated', '2027-10-31T02:30', /saved as 02:30 \(GMT\+2\)/],
  ])(
    'names the time that is saved for a %s wall time',
    async (_transition, wallTime, expectedNotice) => {
      await pickStart(wallTime);

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    },
  );

  it.each([
    ['2027-05-12T13:00', 'This interview has already started'],
    ['2027-05-12T12:00', 'This interview has already ended'],
  ])('asks before saving the past start %s', async (wallTime, expectedTitle) => {
    await pickStart(wallTime);

    expect(await saveAndReadInterviews()).toEqual([]);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('goes straight into History when it has ended', async () => {
    await pickStart('2027-05-11T10:00');
    await pressButton('Save');
    await pressButton('Save anyway');
    await pressButton('Back');

    await pressButton('History');

    expect(screen.getByText('Acme')).toBeOnTheScreen();
  });

  it('stays in the form when the user keeps editing', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
  });

  it('leaves the form when the user discards it', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No upcoming interviews')).toBeOnTheScreen();
  });

  it('closes only the sheet on Android back', async () => {
    await pressButton('Platform');

    await pressAndroidBack();

    expect(screen.queryByText('Feishu')).toBeNull();
    expect(screen.getByText('New interview')).toBeOnTheScreen();
  });
});

describe('a saved interview', () => {
  async function openForm(overrides = {}) {
    services = await renderApp({ interviews: [buildInterview(overrides)] });
    await pressButton(/Acme/);
    await pressButton('Edit');
  }

  it('does not conflict with itself', async () => {
    await openForm();

    expect(screen.queryByText(/Overlaps/)).toBeNull();
  });

  it('shows the change in Detail', async () => {
    await openForm();
    await typeText('Notes', 'Ask about the team');

    await pressButton('Save');

    expect(screen.getByText('Ask about the team')).toBeOnTheScreen();
  });

  it('saves without a question when its past start is unchanged', async () => {
    await openForm({ startUtc: '2027-05-12T11:00:00.000Z' });
    await typeText('Notes', 'Going well');

    expect(await saveAndReadInterviews()).toMatchObject([{ notes: 'Going well' }]);
  });

  it('keeps a change that was saved from a reminder while the form was open', async () => {
    const { id } = buildInterview();
    await openForm({ id });
    await typeText('Notes', 'First form');
    act(() => services.notificationScheduler.pressNotification({ interviewId: id, action: null }));
    await pressButton('Edit');
    await typeText('Round', 'Second form');
    await pressButton('Save');
    await pressButton('Back');

    expect(await saveAndReadInterviews()).toMatchObject([
      { notes: 'First form', round: 'Second form' },
    ]);
  });

  it('keeps a start in the second occurrence of a repeated hour', async () => {
    await openForm({ startUtc: '2027-10-31T01:30:00.000Z' });

    expect(await saveAndReadInterviews()).toMatchObject([{ startUtc: '2027-10-31T01:30:00.000Z' }]);
  });
});
