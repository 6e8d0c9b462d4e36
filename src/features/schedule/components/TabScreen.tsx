import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import type { Schedule } from '../hooks/useSchedule';
import { LoadingSkeleton } from './LoadingSkeleton';
import { TabHeader } from './TabHeader';
import { TabScrollView } from './TabList';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  schedule: Schedule;
  hasZoneChip?: boolean;
  onOpenSettings(): void;
}

/** A tab's header with its loading and error states. Shows `children` once the load has succeeded. */
export function TabScreen({
  title,
  schedule,
  hasZoneChip,
  onOpenSettings,
  children,
}: TabScreenProps) {
  const { t } = useTranslation();
  const { loadStatus, displayTimeZone, retryLoad } = schedule;
  const isLoaded = loadStatus === 'success';

  return (
    <Screen>
      <TabHeader
        title={title}
        displayTimeZone={hasZoneChip && isLoaded ? displayTimeZone : null}
        onOpenSettings={onOpenSettings}
      />
      {loadStatus === 'pending' && <LoadingSkeleton />}
      {loadStatus === 'error' && (
        <TabScrollView>
          <EmptyState
            icon={DatabaseZap}
            title={t('schedule.loadError.title')}
            message={t('schedule.loadError.message')}
          >
            <Button icon={RefreshCw} label={t('common.retry')} onPress={retryLoad} />
          </EmptyState>
        </TabScrollView>
      )}
      {isLoaded && children}
    </Screen>
  );
}
