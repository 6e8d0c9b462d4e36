import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import { useInterviewMutations } from '../../../hooks/useInterviewMutations';
import { useInterviewsQuery } from '../../../hooks/useInterviews';
import { useCalendarExport } from '../../calendarExport';
import { buildDeleteAllDialog } from '../dialogs';

export function useDeleteAllInterviews() {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { interviews = [], invalidRecordCount = 0 } = useInterviewsQuery().data ?? {};
  const { deleteAllInterviews } = useInterviewMutations();
  const { removeEvents } = useCalendarExport();
  const recordCount = interviews.length + invalidRecordCount;

  async function confirmDeleteAll() {
    const hasCalendarEvents = interviews.some(interview => interview.calendarEventId !== null);
    const { isConfirmed, isChecked } = await showDialog(
      buildDeleteAllDialog(t, { recordCount, hasCalendarEvents }),
    );
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteAllInterviews();
    } catch {
      showToast(t('settings.deleteAllFailed'), 'error');
      return;
    }
    showToast(t('settings.deletedAll'));
    if (isChecked) {
      await removeEvents(interviews);
    }
  }

  return { canDeleteAll: recordCount > 0, confirmDeleteAll };
}
