import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';

export function ConflictBadge() {
  const { t } = useTranslation();

  return <Badge icon={TriangleAlert} label={t('common.conflict')} tone="danger" />;
}
