import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useDialog } from '../../../contexts/DialogContext';
import { useServices } from '../../../contexts/ServicesContext';
import { buildCalendarDialog } from '../dialogs';

/** The returned function never rejects: it tells the user about a denial or a failure. */
export function useCalendarAccess(): (operation: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const { systemCalendar, linking } = useServices();
  const { showDialog } = useDialog();

  return useCallback(
    async operation => {
      try {
        if (await systemCalendar.requestPermission()) {
          await operation();
        } else if ((await showDialog(buildCalendarDialog(t, 'denied'))).isConfirmed) {
          await linking.openAppSettings();
        }
      } catch {
        showToast(t('calendarExport.failed'), 'error');
      }
    },
    [t, systemCalendar, linking, showDialog],
  );
}
