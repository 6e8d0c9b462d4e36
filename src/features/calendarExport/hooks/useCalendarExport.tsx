import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStorage } from '../../../contexts/StorageContext';
import type { Interview } from '../../../domain/interview';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useUpdateSettings } from '../../../hooks/useSettings';
import type { WritableCalendar } from '../../../services/SystemCalendar';
import { buildEventDetails, findOwnEventId, removeOwnEvent } from '../calendarEvents';
import { CalendarSheet } from '../components/CalendarSheet';
import { buildCalendarDialog } from '../dialogs';
import { useCalendarAccess } from './useCalendarAccess';
import { useRemoveEvents } from './useRemoveEvents';
import { useSaveEvent } from './useSaveEvent';

interface PendingExport {
  interviewId: string;
  calendars: WritableCalendar[];
}

/**
 * The functions show their own dialogs and toasts, and never reject. Only `exportInterview` needs
 * `calendarSheet` to be rendered; the others keep working after the calling screen unmounts.
 */
export function useCalendarExport() {
  const { t } = useTranslation();
  const { systemCalendar } = useServices();
  const { interviewRepository } = useStorage();
  const { showDialog } = useDialog();
  const updateSettings = useUpdateSettings();
  const runWithCalendarAccess = useCalendarAccess();
  const saveEvent = useSaveEvent();
  const removeEvents = useRemoveEvents();
  const runExport = useExclusiveAction(runWithCalendarAccess);
  const [pendingExport, setPendingExport] = useState<PendingExport | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveEventOrOpenSheet(interviewId: string) {
    const result = await saveEvent(interviewId);
    if (result.status === 'needs_calendar') {
      setPendingExport({ interviewId, calendars: result.calendars });
      setIsSheetOpen(true);
    }
  }

  function exportInterview(interview: Interview) {
    return runExport(async () => {
      const hasEvent = (await findOwnEventId(systemCalendar, interview)) !== null;
      if (!hasEvent || (await showDialog(buildCalendarDialog(t, 'alreadyAdded'))).isConfirmed) {
        await saveEventOrOpenSheet(interview.id);
      }
    });
  }

  function exportToCalendar(interviewId: string, calendarId: string) {
    setIsSheetOpen(false);
    return runExport(async () => {
      await updateSettings({ calendarId });
      await saveEventOrOpenSheet(interviewId);
    });
  }

  async function confirmEventChange(interview: Interview, name: 'updateAfterEdit' | 'remove') {
    return (
      interview.calendarEventId !== null &&
      (await showDialog(buildCalendarDialog(t, name))).isConfirmed
    );
  }

  async function offerEventUpdate(previousInterview: Interview, interview: Interview) {
    const isUnchanged = shallow(
      buildEventDetails(previousInterview, t),
      buildEventDetails(interview, t),
    );
    if (!isUnchanged && (await confirmEventChange(interview, 'updateAfterEdit'))) {
      await runWithCalendarAccess(async () => {
        if ((await saveEvent(interview.id)).status === 'needs_calendar') {
          await interviewRepository.setCalendarEventId(interview.id, null);
          showToast(t('calendarExport.eventMissing'), 'error');
        }
      });
    }
  }

  async function offerEventRemoval(interview: Interview) {
    if (await confirmEventChange(interview, 'remove')) {
      await runWithCalendarAccess(async () => {
        await removeOwnEvent(systemCalendar, interview);
        await interviewRepository.setCalendarEventId(interview.id, null);
        showToast(t('calendarExport.removed'));
      });
    }
  }

  const calendarSheet = pendingExport && (
    <CalendarSheet
      isOpen={isSheetOpen}
      calendars={pendingExport.calendars}
      onSelect={calendarId => exportToCalendar(pendingExport.interviewId, calendarId)}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return { exportInterview, offerEventUpdate, offerEventRemoval, removeEvents, calendarSheet };
}
