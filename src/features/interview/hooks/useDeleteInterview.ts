import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import type { Interview } from '../../../domain/interview';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInterviewMutations } from '../../../hooks/useInterviewMutations';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import { useCalendarExport } from '../../calendarExport';
import { buildDeleteDialog } from '../dialogs';

/** The returned function asks first, and calls `onDeleted` as soon as the record is gone. */
export function useDeleteInterview() {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { formatDateTime } = useFormatter();
  const displayTimeZone = useDisplayTimeZone();
  const { deleteInterview } = useInterviewMutations();
  const { removeEvents } = useCalendarExport();

  return useCallback(
    async (interview: Interview, onDeleted?: () => void) => {
      const dateTime = formatDateTime(Date.parse(interview.startUtc), displayTimeZone);
      const { isConfirmed, isChecked } = await showDialog(
        buildDeleteDialog(t, interview, dateTime),
      );
      if (!isConfirmed) {
        return;
      }
      try {
        await deleteInterview(interview.id);
      } catch {
        showToast(t('detail.deletion.failed'), 'error');
        return;
      }
      onDeleted?.();
      showToast(t('detail.deletion.succeeded'));
      if (isChecked) {
        await removeEvents([interview]);
      }
    },
    [t, showDialog, formatDateTime, displayTimeZone, deleteInterview, removeEvents],
  );
}
