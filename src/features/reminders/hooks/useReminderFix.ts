import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import type { ReminderSettingsPage } from '../../../services/NotificationScheduler';
import { useRequestReminderPermission } from './useRequestReminderPermission';
import { useRequestReminderSync } from './useRequestReminderSync';

export type ReminderFix = ReminderSettingsPage | 'retry_sync';

export function useReminderFix(): (fix: ReminderFix) => Promise<void> {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const requestPermission = useRequestReminderPermission();
  const requestSync = useRequestReminderSync();

  return async function applyFix(fix) {
    if (fix === 'retry_sync') {
      requestSync();
      return;
    }
    // iOS lists no notification switch for an app that has never asked.
    if (fix === 'notifications' && (await requestPermission())) {
      return;
    }
    await notificationScheduler
      .openSettings(fix)
      .catch(() => showToast(t('reminders.openSettingsFailed'), 'error'));
  };
}
