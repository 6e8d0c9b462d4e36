import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

export function CrashFallback({ resetErrorBoundary }: { resetErrorBoundary(): void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
