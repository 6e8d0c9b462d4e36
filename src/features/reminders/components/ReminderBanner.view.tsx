import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import type { ReminderFix } from '../hooks/useReminderFix';
import type { ReminderProblem } from '../reminderStatus';

const BANNERS_BY_PROBLEM = {
  notifications_denied: { icon: BellOff, fix: 'notifications' },
  sync_failed: { icon: TriangleAlert, fix: 'retry_sync' },
  exact_alarms_denied: { icon: AlarmClock, fix: 'exact_alarms' },
} as const;

interface ReminderBannerViewProps {
  problem: ReminderProblem;
  onFix(fix: ReminderFix): void;
}

export function ReminderBannerView({ problem, onFix }: ReminderBannerViewProps) {
  const { t } = useTranslation();
  const { icon, fix } = BANNERS_BY_PROBLEM[problem];

  return (
    <Banner
      tone="warning"
      icon={icon}
      title={t(`reminders.banner.${problem}.title`)}
      message={t(`reminders.banner.${problem}.message`)}
      action={{ label: t(`reminders.fixes.${fix}`), onPress: () => onFix(fix) }}
    />
  );
}
