import type {
  CalendarEventDetails,
  SystemCalendar,
  WritableCalendar,
} from '../../src/services/SystemCalendar';

interface CalendarEvent extends CalendarEventDetails {
  id: string;
  calendarId: string;
}

/** Ids are row numbers, as on Android, so two instances give the same id to unrelated events. */
export class FakeSystemCalendar implements SystemCalendar {
  isPermissionGranted = true;
  /** The user's answer to the system prompt. False leaves `isPermissionGranted` as it is. */
  grantsPermissionOnRequest = false;
  failsWrites = false;
  calendars: WritableCalendar[] = [
    { id: '1', title: 'Personal', accountName: 'sam@example.com', color: '#1344FF' },
  ];
  events: CalendarEvent[] = [];
  permissionRequestCount = 0;

  private lastEventId = 0;

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.isPermissionGranted ||= this.grantsPermissionOnRequest;
    return this.isPermissionGranted;
  }

  async listWritableCalendars() {
    this.assertPermission();
    return [...this.calendars];
  }

  async findEvent(eventId: string) {
    this.assertPermission();
    return this.events.find(event => event.id === eventId) ?? null;
  }

  /** Like both systems, it does not check that `calendarId` exists or is writable. */
  async createEvent(calendarId: string, details: CalendarEventDetails) {
    this.assertWritable();
    const id = String(++this.lastEventId);
    this.events = [...this.events, { ...details, id, calendarId }];
    return id;
  }

  /** Like Android, it resolves without writing when no event has `eventId`. */
  async updateEvent(eventId: string, details: CalendarEventDetails) {
    this.assertWritable();
    this.events = this.events.map(event =>
      event.id === eventId ? { ...event, ...details } : event,
    );
  }

  async removeEvent(eventId: string) {
    this.assertWritable();
    this.events = this.events.filter(event => event.id !== eventId);
  }

  private assertPermission(): void {
    if (!this.isPermissionGranted) {
      throw new Error('Calendar permission is not granted');
    }
  }

  private assertWritable(): void {
    this.assertPermission();
    if (this.failsWrites) {
      throw new Error('The calendar provider rejected the write');
    }
  }
}
