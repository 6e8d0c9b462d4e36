import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/modals/ToastHost';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore, useStorage } from '../../../contexts/StorageContext';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useInterviewsQuery } from '../../../hooks/useInterviews';
import { selectReminderProblem } from '../reminderStatus';
import { syncReminders } from '../syncReminders';
import { useNotificationText } from './useNotificationText';
import { useRequestReminderSync } from './useRequestReminderSync';

/** Keeps the scheduler equal to the plan, so no mutation knows about reminders. Mount it once. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const { interviewRepository, appStore } = useStorage();
  const revision = useInterviewsQuery().data?.revision;
  const syncRequestCount = useAppStore(state => state.reminderSyncRequestCount);
  const problem = useAppStore(selectReminderProblem);
  const notificationText = useNotificationText();
  const [mutex] = useState(() => new Mutex());

  useForegroundEffect(useRequestReminderSync());

  useEffect(() => {
    let isSuperseded = false;
    mutex.runExclusive(async () => {
      if (isSuperseded) {
        return;
      }
      try {
        const permissions = await notificationScheduler.getPermissions();
        appStore.setState({ reminderPermissions: permissions });
        // While storage is loading or unreadable, the pending reminders stay as they are.
        if (revision !== undefined) {
          await syncReminders(notificationScheduler, interviewRepository, {
            ...notificationText,
            isExact: permissions.areExactAlarmsAllowed !== false,
          });
        }
        appStore.setState({ hasReminderSyncFailed: false });
      } catch {
        // iOS rejects every reminder while notifications are off, which has a banner of its own.
        appStore.setState(state => ({
          hasReminderSyncFailed: selectReminderProblem(state) !== 'notifications_denied',
        }));
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [
    revision,
    syncRequestCount,
    notificationText,
    notificationScheduler,
    interviewRepository,
    appStore,
    mutex,
  ]);

  // The banner is on Upcoming, but a save ends on Detail.
  useEffect(() => {
    if (problem === 'sync_failed') {
      showToast(t('reminders.syncFailed'), 'error');
    }
  }, [problem, t]);
}
