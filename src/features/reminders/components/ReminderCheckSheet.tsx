import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/StorageContext';
import { useReminderFix } from '../hooks/useReminderFix';
import { ReminderCheckSheetView } from './ReminderCheckSheet.view';

export function ReminderCheckSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const permissions = useAppStore(state => state.reminderPermissions);
  const hasSyncFailed = useAppStore(state => state.hasReminderSyncFailed);
  const applyFix = useReminderFix();

  async function sendTestNotification() {
    try {
      await notificationScheduler.displayNotification({
        title: t('reminders.test.title'),
        body: t('reminders.test.body'),
      });
      showToast(t('reminders.test.sent'));
    } catch {
      showToast(t('reminders.test.failed'), 'error');
    }
  }

  return (
    <ReminderCheckSheetView
      isOpen={isOpen}
      permissions={permissions}
      hasSyncFailed={hasSyncFailed}
      onFix={applyFix}
      onSendTest={sendTestNotification}
      onClose={onClose}
    />
  );
}
