import type { TFunction } from 'i18next';
import type { Interview } from '../../domain/interview';
import { getTimeRange } from '../../domain/timeRange';
import type {
  CalendarEventDetails,
  SystemCalendar,
  WritableCalendar,
} from '../../services/SystemCalendar';

/** The user's own notes are left out, because a calendar can be shared. */
const FIELDS_IN_EVENT_NOTES = ['round', 'meetingUrl', 'meetingId', 'passcode'] as const;

export function buildEventDetails(interview: Interview, t: TFunction): CalendarEventDetails {
  const fieldLines = FIELDS_IN_EVENT_NOTES.filter(field => interview[field]).map(
    field => `${t(`common.fields.${field}`)}: ${interview[field]}`,
  );
  const name = [interview.company, interview.position].filter(Boolean).join(' – ');

  return {
    ...getTimeRange(interview),
    title: t('calendarExport.eventTitle', { name }),
    timeZone: interview.eventTimeZone,
    location: interview.location ?? '',
    notes: [...fieldLines, '', t('calendarExport.eventFooter', { id: interview.id })]
      .join('\n')
      .trim(),
  };
}

/**
 * Resolves to null when the event was removed, or when `calendarEventId` came from another phone
 * and names an unrelated event here. Only the interview's own event has its id in the notes.
 */
export async function findOwnEventId(
  systemCalendar: SystemCalendar,
  { id, calendarEventId }: Interview,
): Promise<string | null> {
  const event = calendarEventId === null ? null : await systemCalendar.findEvent(calendarEventId);
  return event?.notes.includes(id) ? calendarEventId : null;
}

export async function removeOwnEvent(
  systemCalendar: SystemCalendar,
  interview: Interview,
): Promise<void> {
  const eventId = await findOwnEventId(systemCalendar, interview);
  if (eventId !== null) {
    await systemCalendar.removeEvent(eventId);
  }
}

/** Never falls back to the system's default calendar, which may be a current employer's. */
export function findTargetCalendar(
  calendars: WritableCalendar[],
  selectedCalendarId: string | null,
): WritableCalendar | undefined {
  if (selectedCalendarId === null && calendars.length === 1) {
    return calendars[0];
  }
  return calendars.find(calendar => calendar.id === selectedCalendarId);
}
