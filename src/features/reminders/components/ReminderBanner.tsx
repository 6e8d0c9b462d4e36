import { useAppStore } from '../../../contexts/StorageContext';
import { useInterviews } from '../../../hooks/useInterviews';
import { useReminderFix } from '../hooks/useReminderFix';
import { selectReminderProblem } from '../reminderStatus';
import { ReminderBannerView } from './ReminderBanner.view';

export function ReminderBanner() {
  const problem = useAppStore(selectReminderProblem);
  const interviews = useInterviews();
  const applyFix = useReminderFix();

  // Permission is requested at the first save, so a fresh installation has nothing to report.
  if (problem === null || interviews.length === 0) {
    return null;
  }
  return <ReminderBannerView problem={problem} onFix={applyFix} />;
}
