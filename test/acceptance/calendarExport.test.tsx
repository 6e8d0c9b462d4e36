import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CALENDARS } from '../../dev/sampleCalendars';
import { buildInterview } from '../buildInterview';
import { createFakeServices } from '../createFakeServices';
import { renderApp } from '../renderApp';
import { readStoredInterviews, readStoredSettings } from '../seedStorage';
import { pressButton, pressByRole, returnToForeground, typeText } from '../userActions';

const interview = buildInterview({
  company: 'Quill & Rowe',
  position: 'Frontend Engineer',
  startUtc: '2027-05-13T13:00:00.000Z',
  durationMin: 45,
  eventTimeZone: 'America/New_York',
  meetingUrl: 'https://teams.microsoft.com/l/meetup-join/19%3ameeting?a=1&b=2',
  meetingId: '123 456 789',
  notes: 'Ask for 90k',
});

let services;
let calendar;

beforeEach(() => {
  services = createFakeServices();
  calendar = services.systemCalendar;
});

async function openDetail({ overrides, settings } = {}) {
  await renderApp({ services, interviews: [{ ...interview, ...overrides }], settings });
  await pressButton(/Quill & Rowe/);
}

async function addToCalendar(options) {
  await openDetail(options);
  await pressButton('Add to calendar');
}

async function editPosition(position) {
  await pressButton('Edit');
  await typeText('Position', position);
  await pressButton('Save');
}

async function readStoredInterview() {
  const [storedInterview] = await readStoredInterviews(services.keyValueStore);
  return storedInterview;
}

it('offers no update after an edit that leaves the event unchanged', async () => {
  await addToCalendar();
  await pressButton('Edit');
  await typeText('Notes', 'Ask for 95k');

  await pressButton('Save');

  expect(screen.queryByText('Not now')).toBeNull();
});

describe('adding', () => {
  it('asks for permission on first use', async () => {
    calendar.isPermissionGranted = false;
    calendar.grantsPermissionOnRequest = true;

    await addToCalendar();

    expect(calendar.events).toHaveLength(1);
  });

  it('shows "Added" only while the event exists', async () => {
    await addToCalendar();
    expect(screen.getByText('Added')).toBeOnTheScreen();

    calendar.events = [];
    await returnToForeground();

    expect(screen.queryByText('Added')).toBeNull();
  });

  it('creates the event at the right time, with the link and the meeting ID', async () => {
    await addToCalendar();

    expect(calendar.events).toEqual([
      {
        id: '1',
        calendarId: '1',
        title: 'Interview: Quill & Rowe – Frontend Engineer',
        startMs: Date.parse('2027-05-13T13:00:00.000Z'),
        endMs: Date.parse('2027-05-13T13:45:00.000Z'),
        timeZone: 'America/New_York',
        location: '',
        notes:
          'Meeting link: https://teams.microsoft.com/l/meetup-join/19%3ameeting?a=1&b=2\n' +
          `Meeting ID: 123 456 789\n\nAdded by NextRound (${interview.id})`,
      },
    ]);
  });

  it('offers an update instead of a duplicate on a second tap', async () => {
    await addToCalendar();

    await pressButton('Add to calendar');
    await pressButton('Update event');

    expect(screen.getByText('Calendar event updated')).toBeOnTheScreen();
    expect(calendar.events).toHaveLength(1);
  });

  it('creates one event for a double tap', async () => {
    await openDetail();

    fireEvent.press(screen.getByText('Add to calendar'));
    await pressButton('Add to calendar');

    expect(calendar.events).toHaveLength(1);
  });

  it('creates the event again after it was removed in the calendar app', async () => {
    await addToCalendar();
    calendar.events = [];

    await pressButton('Add to calendar');

    expect(calendar.events).toMatchObject([{ id: '2' }]);
    expect(await readStoredInterview()).toEqual({ ...interview, calendarEventId: '2' });
  });

  it('explains a denial and leaves the record unchanged', async () => {
    calendar.isPermissionGranted = false;

    await addToCalendar();

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    expect(await readStoredInterview()).toEqual(interview);
  });

  it('reports a calendar failure and leaves the record unchanged', async () => {
    calendar.failsWrites = true;

    await addToCalendar();

    expect(screen.getByText("Couldn't reach your calendar. Try again.")).toBeOnTheScreen();
    expect(await readStoredInterview()).toEqual(interview);
  });

  it('removes the event when its id cannot be stored', async () => {
    await openDetail();
    services.keyValueStore.failsWrites = true;

    await pressButton('Add to calendar');

    expect(calendar.events).toEqual([]);
  });
});

describe('choosing the calendar', () => {
  it('asks when there are several, and remembers the answer', async () => {
    calendar.calendars = SAMPLE_CALENDARS;
    await addToCalendar();

    await pressByRole('radio', 'Family');

    expect(calendar.events).toMatchObject([{ calendarId: '3' }]);
    expect(await readStoredSettings(services.keyValueStore)).toMatchObject({ calendarId: '3' });
  });

  it('uses the chosen calendar without asking', async () => {
    calendar.calendars = SAMPLE_CALENDARS;

    await addToCalendar({ settings: { calendarId: '3' } });

    expect(calendar.events).toMatchObject([{ calendarId: '3' }]);
  });

  it('asks again when the chosen calendar is gone, even if only one remains', async () => {
    await addToCalendar({ settings: { calendarId: '3' } });

    expect(screen.getByText('Choose a calendar')).toBeOnTheScreen();
    expect(calendar.events).toEqual([]);
  });

  it('says so when no calendar is writable', async () => {
    calendar.calendars = [];

    await addToCalendar();

    expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
  });
});

describe('with an added event', () => {
  beforeEach(() => addToCalendar());

  it.each([
    ['Update event', 'Interview: Quill & Rowe – Staff Engineer'],
    ['Not now', 'Interview: Quill & Rowe – Frontend Engineer'],
  ])('follows the answer "%s" after an edit', async (answer, expectedTitle) => {
    await editPosition('Staff Engineer');

    await pressButton(answer);

    expect(calendar.events).toMatchObject([{ id: '1', title: expectedTitle }]);
  });

  it('creates a new event after an edit when the old one was removed', async () => {
    calendar.events = [];
    await editPosition('');

    await pressButton('Update event');

    expect(calendar.events).toMatchObject([{ id: '2', title: 'Interview: Quill & Rowe' }]);
  });

  it('offers to remove the event of a cancelled interview', async () => {
    await pressButton('Mark outcome');
    await pressByRole('radio', 'Cancelled');

    await pressButton('Remove event');

    expect(calendar.events).toEqual([]);
    expect(await readStoredInterview()).toMatchObject({ calendarEventId: null });
  });

  it('removes the event with the interview', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(calendar.events).toEqual([]);
  });

  it('keeps the event of a deleted interview on request', async () => {
    await pressButton('Delete');
    await pressByRole('checkbox', 'Also remove it from my calendar');
    await pressButton('Delete');

    expect(await readStoredInterview()).toBeUndefined();
    expect(calendar.events).toHaveLength(1);
  });
});

describe('with an event id from another phone', () => {
  const unrelatedEvent = { id: '77', calendarId: '1', title: 'Dentist', notes: '' };

  beforeEach(async () => {
    calendar.events = [unrelatedEvent];
    await openDetail({ overrides: { calendarEventId: '77' } });
  });

  it('adds a new event instead of overwriting the unrelated one', async () => {
    await pressButton('Add to calendar');

    expect(calendar.events).toMatchObject([unrelatedEvent, { id: '1' }]);
  });

  it('does not remove the unrelated event with the interview', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await readStoredInterview()).toBeUndefined();
    expect(calendar.events).toEqual([unrelatedEvent]);
  });
});
