import type { ListRenderItemInfo } from '@shopify/flash-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useFormatter } from '../../../hooks/useFormatter';
import { getCardProps } from '../components/cardProps';
import { DayHeading } from '../components/DayHeading';
import { InvitationIllustration } from '../components/InvitationIllustration';
import { NextInterviewCard } from '../components/NextInterviewCard';
import { TabList, TabScrollView } from '../components/TabList';
import { TabScreen } from '../components/TabScreen';
import { TimelineRow } from '../components/TimelineRow';
import { UnreadableRecordBanner } from '../components/UnreadableRecordBanner';
import { useDayFormatter } from '../hooks/useDayFormatter';
import type { TabProps } from '../hooks/useTabProps';
import { getDayIndex } from '../lists/dayIndex';
import { buildUpcomingItems, type UpcomingItem } from '../lists/upcomingItems';
import { styles } from './UpcomingScreen.styles';

interface UpcomingViewProps extends TabProps<UpcomingItem> {
  reminderBanner?: ReactNode;
  onImportInvitation(): void;
  onEnterManually(): void;
}

export function UpcomingView({
  schedule,
  actions,
  listRef,
  reminderBanner,
  onImportInvitation,
  onEnterManually,
  onOpenSettings,
}: UpcomingViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDay } = useDayFormatter();
  const { entries, nowMs, displayTimeZone } = schedule;
  const items = useMemo(
    () => buildUpcomingItems(entries, nowMs, displayTimeZone),
    [entries, nowMs, displayTimeZone],
  );

  function renderDayHeading(dayIndex: number) {
    const date = formatDay(dayIndex);
    switch (dayIndex - getDayIndex(nowMs, displayTimeZone)) {
      case 0:
        return <DayHeading title={t('schedule.today')} subtitle={date} />;
      case 1:
        return <DayHeading title={t('schedule.tomorrow')} subtitle={date} />;
      default:
        return <DayHeading title={date} />;
    }
  }

  function renderItem({ item, index }: ListRenderItemInfo<UpcomingItem>) {
    if (item.type === 'day') {
      return renderDayHeading(item.dayIndex);
    }
    const cardProps = getCardProps(item.entry, schedule, actions, formatter);
    return item.type === 'next' ? (
      <NextInterviewCard {...cardProps} />
    ) : (
      <TimelineRow
        {...cardProps}
        hasPreviousRow={items[index - 1]?.type === 'timeline'}
        hasNextRow={items[index + 1]?.type === 'timeline'}
      />
    );
  }

  // The empty last child makes `gap` add space below the banners only while one is shown.
  const banners = (
    <View style={styles.banners}>
      <UnreadableRecordBanner count={schedule.invalidRecordCount} />
      {reminderBanner}
      <View />
    </View>
  );

  return (
    <TabScreen
      hasZoneChip
      title={t('common.tabs.upcoming')}
      schedule={schedule}
      onOpenSettings={onOpenSettings}
    >
      {items.length === 0 ? (
        <TabScrollView header={banners}>
          <EmptyState
            illustration={<InvitationIllustration />}
            title={t('schedule.upcoming.emptyTitle')}
            message={t('schedule.upcoming.emptyMessage')}
          >
            <Button
              icon={ClipboardPaste}
              label={t('schedule.upcoming.pasteInvitation')}
              onPress={onImportInvitation}
            />
            <Button variant="outline" label={t('common.enterManually')} onPress={onEnterManually} />
          </EmptyState>
        </TabScrollView>
      ) : (
        <View style={styles.content}>
          <TabList
            ref={listRef}
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            renderItem={renderItem}
            ListHeaderComponent={banners}
            ListFooterComponent={<View style={styles.addButtonClearance} />}
          />
          <Button
            icon={Plus}
            label={t('schedule.upcoming.add')}
            style={styles.addButton}
            onPress={onImportInvitation}
          />
        </View>
      )}
    </TabScreen>
  );
}
