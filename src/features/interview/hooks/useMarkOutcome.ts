import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import type { Interview, Outcome } from '../../../domain/interview';
import { useInterviewMutations } from '../../../hooks/useInterviewMutations';
import { useCalendarExport } from '../../calendarExport';

/** The returned function calls `onSaved` before it offers to remove a cancelled calendar event. */
export function useMarkOutcome() {
  const { t } = useTranslation();
  const { updateInterview } = useInterviewMutations();
  const { offerEventRemoval } = useCalendarExport();

  return async function markOutcome(interview: Interview, outcome: Outcome, onSaved?: () => void) {
    try {
      await updateInterview(interview.id, { outcome });
    } catch {
      showToast(t('common.saveFailed'), 'error');
      return;
    }
    onSaved?.();
    if (outcome === 'cancelled') {
      await offerEventRemoval(interview);
    }
  };
}
