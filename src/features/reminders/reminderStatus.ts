import type { AppState } from '../../store/appStore';

export type ReminderProblem = 'notifications_denied' | 'sync_failed' | 'exact_alarms_denied';

export type ReminderStatus = 'ready' | 'needs_check' | 'off';

/** The most serious problem, or null when there is none. */
export function selectReminderProblem(state: AppState): ReminderProblem | null {
  if (state.reminderPermissions?.areNotificationsAllowed === false) {
    return 'notifications_denied';
  }
  if (state.hasReminderSyncFailed) {
    return 'sync_failed';
  }
  return state.reminderPermissions?.areExactAlarmsAllowed === false ? 'exact_alarms_denied' : null;
}

/** Ignores the battery restriction, which is Android's default and does not stop exact alarms. */
export function selectReminderStatus(state: AppState): ReminderStatus {
  const problem = selectReminderProblem(state);
  if (problem === 'notifications_denied') {
    return 'off';
  }
  return problem === null ? 'ready' : 'needs_check';
}
