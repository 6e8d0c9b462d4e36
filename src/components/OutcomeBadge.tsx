import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../domain/interview';
import type { ToneName } from '../theme/tokens';
import { Badge } from './ui/Badge';

export const OUTCOME_APPEARANCE: Record<Outcome, { icon: LucideIcon; tone: ToneName }> = {
  pending: { icon: Hourglass, tone: 'primary' },
  passed: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
  no_result: { icon: Minus, tone: 'neutral' },
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();

  return <Badge {...OUTCOME_APPEARANCE[outcome]} label={t(`common.outcomes.${outcome}`)} />;
}
