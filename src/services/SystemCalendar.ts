export interface WritableCalendar {
  id: string;
  title: string;
  accountName: string;
  color: string;
}

export interface CalendarEventDetails {
  title: string;
  startMs: number;
  endMs: number;
  timeZone: string;
  location: string;
  notes: string;
}

/** Event and calendar ids are local to one phone; elsewhere they can name an unrelated row. */
export interface SystemCalendar {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Resolves to false for a denied, restricted or interrupted request. */
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Resolves to null when no event has `eventId`. */
  findEvent(eventId: string): Promise<{ notes: string } | null>;
  /** Resolves to the new event's id. */
  createEvent(calendarId: string, details: CalendarEventDetails): Promise<string>;
  /** Android resolves without writing when the event is gone, so call `findEvent` first. */
  updateEvent(eventId: string, details: CalendarEventDetails): Promise<void>;
  removeEvent(eventId: string): Promise<void>;
}
