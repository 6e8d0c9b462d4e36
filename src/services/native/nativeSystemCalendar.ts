import { Platform } from 'react-native';
import CalendarEvents, { type AuthorizationStatus } from 'react-native-calendar-events';
import type { CalendarEventDetails, SystemCalendar } from '../SystemCalendar';

const MAX_ANDROID_EVENT_ID = 2 ** 31 - 1;

/** The Android module parses an id as a 32-bit integer, and a backup can hold an iOS id. */
function isValidEventId(eventId: string): boolean {
  if (Platform.OS !== 'android') {
    return true;
  }
  return /^\d+$/.test(eventId) && Number(eventId) <= MAX_ANDROID_EVENT_ID;
}

function isAuthorized(status: AuthorizationStatus): boolean {
  return status === 'authorized';
}

/** Omits `url`, which iOS percent-encodes a second time. The link is in the notes. */
function getEventFields(details: CalendarEventDetails) {
  return {
    startDate: new Date(details.startMs).toISOString(),
    endDate: new Date(details.endMs).toISOString(),
    timeZone: details.timeZone,
    // Android stores the end in the phone's zone unless endTimeZone is set.
    endTimeZone: details.timeZone,
    location: details.location,
    // iOS reads `notes` and Android reads `description`.
    notes: details.notes,
    description: details.notes,
  };
}

async function findEvent(eventId: string): Promise<{ notes: string } | null> {
  if (!isValidEventId(eventId)) {
    return null;
  }
  const event = await CalendarEvents.findEventById(eventId);
  return event ? { notes: event.notes ?? event.description ?? '' } : null;
}

export const nativeSystemCalendar: SystemCalendar = {
  async hasPermission() {
    return isAuthorized(await CalendarEvents.checkPermissions());
  },

  async requestPermission() {
    try {
      return isAuthorized(await CalendarEvents.requestPermissions());
    } catch {
      // Android rejects when the prompt is interrupted.
      return false;
    }
  },

  async listWritableCalendars() {
    const calendars = await CalendarEvents.findCalendars();
    return calendars
      .filter(calendar => calendar.allowsModifications)
      .map(({ id, title, source, color }) => ({ id, title, accountName: source, color }));
  },

  findEvent,

  createEvent(calendarId, details) {
    return CalendarEvents.saveEvent(details.title, { ...getEventFields(details), calendarId });
  },

  async updateEvent(eventId, details) {
    await CalendarEvents.saveEvent(details.title, { ...getEventFields(details), id: eventId });
  },

  async removeEvent(eventId) {
    // Android resolves to false for a missing event and for a failure alike.
    if ((await findEvent(eventId)) === null) {
      return;
    }
    const isRemoved = await CalendarEvents.removeEvent(eventId);
    if (!isRemoved) {
      throw new Error(`The system calendar did not remove eventId "${eventId}"`);
    }
  },
};
