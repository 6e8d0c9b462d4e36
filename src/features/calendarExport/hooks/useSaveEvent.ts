import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { useStorage } from '../../../contexts/StorageContext';
import type { WritableCalendar } from '../../../services/SystemCalendar';
import { buildEventDetails, findOwnEventId, findTargetCalendar } from '../calendarEvents';

type SaveEventResult =
  { status: 'done' } | { status: 'needs_calendar'; calendars: WritableCalendar[] };

/** The returned function updates the interview's event, or creates it when there is none. */
export function useSaveEvent(): (interviewId: string) => Promise<SaveEventResult> {
  const { t } = useTranslation();
  const { systemCalendar } = useServices();
  const { interviewRepository, settingsRepository } = useStorage();

  return async function saveEvent(interviewId) {
    const interview = await interviewRepository.findInterview(interviewId);
    if (interview === undefined) {
      return { status: 'done' };
    }
    const details = buildEventDetails(interview, t);

    const existingEventId = await findOwnEventId(systemCalendar, interview);
    if (existingEventId !== null) {
      await systemCalendar.updateEvent(existingEventId, details);
      showToast(t('calendarExport.updated'));
      return { status: 'done' };
    }

    const calendars = await systemCalendar.listWritableCalendars();
    const { calendarId } = await settingsRepository.loadSettings();
    const calendar = findTargetCalendar(calendars, calendarId);
    if (calendar === undefined) {
      return { status: 'needs_calendar', calendars };
    }
    const eventId = await systemCalendar.createEvent(calendar.id, details);
    try {
      await interviewRepository.setCalendarEventId(interviewId, eventId);
    } catch (error) {
      // Without the stored id, the next export would add a duplicate.
      await systemCalendar.removeEvent(eventId);
      throw error;
    }
    showToast(t('calendarExport.added', { calendarTitle: calendar.title }));
    return { status: 'done' };
  };
}
