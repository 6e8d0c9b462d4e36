import { BottomSheetTextInput, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalePreferences } from '../../contexts/LocaleContext';
import {
  getCanonicalTimeZone,
  getTimeZoneCity,
  getTimeZoneRegion,
  preloadTimeZones,
} from '../../domain/timeZones';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useInterviews } from '../../hooks/useInterviews';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../SearchField';
import { AppText } from '../ui/AppText';
import {
  buildCatalogItems,
  buildSearchItems,
  suggestTimeZones,
  type TimeZoneSheetItem,
} from './timeZoneSheetItems';
import { TimeZoneSheetRow } from './TimeZoneSheetRow';

interface TimeZoneSheetContentProps {
  /** Null selects the "Follow this phone" row. */
  selectedTimeZone: string | null;
  /** The instant whose offsets are shown. Defaults to the current time. */
  referenceMs?: number;
  onSelect(timeZone: string): void;
  /** Adds the "Follow this phone" row. */
  onFollowDevice?(): void;
}

export function TimeZoneSheetContent({
  selectedTimeZone,
  referenceMs,
  onSelect,
  onFollowDevice,
}: TimeZoneSheetContentProps) {
  const { t } = useTranslation();
  const { language, timeZone: deviceTimeZone } = useLocalePreferences();
  const { bottom } = useSafeAreaInsets();
  const interviews = useInterviews();
  const nowMs = useCurrentTimeMs();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef<FlashListRef<TimeZoneSheetItem>>(null);
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const instants = { nowMs, referenceMs: referenceMs ?? nowMs };
  const canonicalDeviceZone = getCanonicalTimeZone(deviceTimeZone);
  const canonicalSelectedZone = selectedTimeZone && getCanonicalTimeZone(selectedTimeZone);

  const items = useMemo(() => {
    if (isSearching) {
      return buildSearchItems(query, language, instants.referenceMs);
    }
    const preferredTimeZones = [deviceTimeZone, selectedTimeZone ?? deviceTimeZone];
    return buildCatalogItems(suggestTimeZones(preferredTimeZones, interviews), language);
  }, [
    isSearching,
    query,
    language,
    instants.referenceMs,
    deviceTimeZone,
    selectedTimeZone,
    interviews,
  ]);

  useEffect(() => {
    preloadTimeZones();
  }, []);

  function handleChangeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  function handleSelect(timeZone: string) {
    Keyboard.dismiss();
    onSelect(timeZone);
  }

  function describeZone(timeZone: string, matchedCity: string | null): string | null {
    if (matchedCity !== null) {
      return t('timeZone.sameTimeAs', { city: getTimeZoneCity(timeZone, language) });
    }
    return timeZone === canonicalDeviceZone && onFollowDevice === undefined
      ? t('timeZone.thisPhone')
      : getTimeZoneRegion(timeZone, language);
  }

  function renderItem({ item }: { item: TimeZoneSheetItem }) {
    if (item.type === 'section') {
      return (
        <AppText
          role="heading"
          variant="secondaryStrong"
          color="secondaryText"
          style={styles.section}
        >
          {t(`timeZone.sections.${item.key}`)}
        </AppText>
      );
    }
    return (
      <TimeZoneSheetRow
        {...instants}
        timeZone={item.timeZone}
        title={item.matchedCity ?? getTimeZoneCity(item.timeZone, language)}
        description={describeZone(item.timeZone, item.matchedCity)}
        isSelected={item.timeZone === canonicalSelectedZone}
        onPress={() => handleSelect(item.timeZone)}
      />
    );
  }

  const followDeviceRow = onFollowDevice && (
    <TimeZoneSheetRow
      {...instants}
      timeZone={deviceTimeZone}
      title={t('timeZone.followPhone')}
      description={getTimeZoneCity(deviceTimeZone, language)}
      isSelected={selectedTimeZone === null}
      onPress={onFollowDevice}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          variant="filled"
          inputComponent={BottomSheetTextInput}
          placeholder={t('timeZone.searchPlaceholder')}
          query={query}
          onChangeQuery={handleChangeQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + spacing.l }}
        ListHeaderComponent={isSearching ? null : followDeviceRow}
        ListEmptyComponent={NoMatchMessage}
      />
    </>
  );
}

function NoMatchMessage() {
  const { t } = useTranslation();

  return (
    <View style={styles.noMatch}>
      <AppText variant="heading" isCentered>
        {t('timeZone.noMatchTitle')}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t('timeZone.noMatchMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.l, paddingBottom: spacing.xs },
  section: { paddingHorizontal: spacing.l, paddingTop: spacing.l },
  noMatch: { gap: spacing.xs, padding: spacing.xxxl },
});
