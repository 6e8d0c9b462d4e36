import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import type { ToneName } from '../../../theme/tokens';
import type { ReminderStatus } from '../reminderStatus';

const APPEARANCE_BY_STATUS: Record<ReminderStatus, { icon: LucideIcon; tone: ToneName }> = {
  ready: { icon: Check, tone: 'success' },
  needs_check: { icon: TriangleAlert, tone: 'warning' },
  off: { icon: BellOff, tone: 'warning' },
};

export function ReminderStatusBadge({ status }: { status: ReminderStatus }) {
  const { t } = useTranslation();

  return <Badge {...APPEARANCE_BY_STATUS[status]} label={t(`reminders.statuses.${status}`)} />;
}
