import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';

export function UnreadableRecordBanner({ count }: { count: number }) {
  const { t } = useTranslation();

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('schedule.unreadable.title', { count })}
      message={t('schedule.unreadable.message')}
    />
  );
}
