import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { nativeSystemCalendar } from '../nativeSystemCalendar';

jest.mock('react-native-calendar-events');

const DETAILS = {
  title: 'Interview: Acme – Designer',
  startMs: Date.parse('2027-05-12T06:00:00Z'),
  endMs: Date.parse('2027-05-12T07:00:00Z'),
  timeZone: 'Asia/Shanghai',
  location: '',
  notes: 'https://teams.example.com/l/19%3ameeting',
};

const EXPECTED_FIELDS = {
  startDate: '2027-05-12T06:00:00.000Z',
  endDate: '2027-05-12T07:00:00.000Z',
  timeZone: 'Asia/Shanghai',
  endTimeZone: 'Asia/Shanghai',
  location: '',
  notes: 'https://teams.example.com/l/19%3ameeting',
  description: 'https://teams.example.com/l/19%3ameeting',
};

const IOS_EVENT_ID = '5D1C6A0E-8F3B-4C7D-9A21-0B6E4F2D7C13';

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
});

describe('permission', () => {
  const STATUS_CASES = [
    ['authorized', true],
    ['denied', false],
    ['restricted', false],
    ['undetermined', false],
  ];

  it.each(STATUS_CASES)('reads the current status %s as %s', async (status, expectedResult) => {
    CalendarEvents.checkPermissions.mockResolvedValue(status);

    expect(await nativeSystemCalendar.hasPermission()).toBe(expectedResult);
  });

  it.each(STATUS_CASES)('reads the request result %s as %s', async (status, expectedResult) => {
    CalendarEvents.requestPermissions.mockResolvedValue(status);

    expect(await nativeSystemCalendar.requestPermission()).toBe(expectedResult);
  });

  it('reads an interrupted request as a denial', async () => {
    CalendarEvents.requestPermissions.mockRejectedValue(new Error('Request was cancelled'));

    expect(await nativeSystemCalendar.requestPermission()).toBe(false);
  });
});

it('lists only the calendars that allow modifications', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([
    { id: '1', title: 'Holidays', source: 'Local', color: 'green', allowsModifications: false },
    { id: '2', title: 'Home', source: 'iCloud', color: 'blue', allowsModifications: true },
  ]);

  expect(await nativeSystemCalendar.listWritableCalendars()).toEqual([
    { id: '2', title: 'Home', accountName: 'iCloud', color: 'blue' },
  ]);
});

describe('saving', () => {
  it('creates an event with a calendarId and no id', async () => {
    await nativeSystemCalendar.createEvent('2', DETAILS);

    expect(CalendarEvents.saveEvent.mock.lastCall).toStrictEqual([
      'Interview: Acme – Designer',
      { ...EXPECTED_FIELDS, calendarId: '2' },
    ]);
  });

  it("resolves to the new event's id", async () => {
    CalendarEvents.saveEvent.mockResolvedValue('41');

    expect(await nativeSystemCalendar.createEvent('2', DETAILS)).toBe('41');
  });

  it('updates an event with an id and no calendarId', async () => {
    await nativeSystemCalendar.updateEvent('41', DETAILS);

    expect(CalendarEvents.saveEvent.mock.lastCall).toStrictEqual([
      'Interview: Acme – Designer',
      { ...EXPECTED_FIELDS, id: '41' },
    ]);
  });
});

describe('findEvent', () => {
  it.each([
    ['ios', IOS_EVENT_ID, { notes: 'Bring ID' }, 'Bring ID'],
    ['android', '2147483647', { description: 'Bring ID' }, 'Bring ID'],
    ['android', '41', { description: null }, ''],
  ])('reads the notes on %s of event %s, %j', async (platform, eventId, event, expectedNotes) => {
    Platform.OS = platform;
    CalendarEvents.findEventById.mockResolvedValue(event);

    expect(await nativeSystemCalendar.findEvent(eventId)).toEqual({ notes: expectedNotes });
  });

  it('resolves to null for a deleted event', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    expect(await nativeSystemCalendar.findEvent('41')).toBeNull();
  });

  it.each([IOS_EVENT_ID, '2147483648', '-1', '4.1', ''])(
    'does not pass the id "%s" to the Android module',
    async eventId => {
      expect(await nativeSystemCalendar.findEvent(eventId)).toBeNull();
      expect(CalendarEvents.findEventById).not.toHaveBeenCalled();
    },
  );

  it('does not report a failed lookup as a deleted event', async () => {
    CalendarEvents.findEventById.mockRejectedValue(new Error('find event error'));

    await expect(nativeSystemCalendar.findEvent('41')).rejects.toThrow('find event error');
  });
});

describe('removeEvent', () => {
  it('removes an existing event', async () => {
    CalendarEvents.findEventById.mockResolvedValue({ id: '41' });
    CalendarEvents.removeEvent.mockResolvedValue(true);

    await nativeSystemCalendar.removeEvent('41');

    expect(CalendarEvents.removeEvent).toHaveBeenCalledWith('41');
  });

  it('resolves for an event that is already deleted', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    await nativeSystemCalendar.removeEvent('41');

    expect(CalendarEvents.removeEvent).not.toHaveBeenCalled();
  });

  it('rejects when the event was not removed', async () => {
    CalendarEvents.findEventById.mockResolvedValue({ id: '41' });
    CalendarEvents.removeEvent.mockResolvedValue(false);

    await expect(nativeSystemCalendar.removeEvent('41')).rejects.toThrow('eventId "41"');
  });
});
