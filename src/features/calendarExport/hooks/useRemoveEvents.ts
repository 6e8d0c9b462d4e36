import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import type { Interview } from '../../../domain/interview';
import { removeOwnEvent } from '../calendarEvents';
import { useCalendarAccess } from './useCalendarAccess';

/** The returned function is for deleted interviews, so it does not write to their records. */
export function useRemoveEvents(): (interviews: readonly Interview[]) => Promise<void> {
  const { t } = useTranslation();
  const { systemCalendar } = useServices();
  const runWithCalendarAccess = useCalendarAccess();

  return useCallback(
    async interviews => {
      const exportedInterviews = interviews.filter(interview => interview.calendarEventId !== null);
      if (exportedInterviews.length === 0) {
        return;
      }
      await runWithCalendarAccess(async () => {
        for (const interview of exportedInterviews) {
          await removeOwnEvent(systemCalendar, interview).catch(() =>
            showToast(t('calendarExport.removeFailed'), 'error'),
          );
        }
      });
    },
    [t, systemCalendar, runWithCalendarAccess],
  );
}
