import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';

export function MissingInterview({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('detail.title')} onBack={onBack} />
      <EmptyState
        icon={CalendarX}
        title={t('detail.missing.title')}
        message={t('detail.missing.message')}
      >
        <Button variant="outline" label={t('detail.missing.action')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
