import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { useLocalePreferences } from '../../../../contexts/LocaleContext';
import type { TimeRange } from '../../../../domain/timeRange';
import { getTimeZoneCity } from '../../../../domain/timeZones';
import { haveSameUtcOffset } from '../../../../domain/wallTime';
import { useFormatter } from '../../../../hooks/useFormatter';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { spacing } from '../../../../theme/tokens';

interface ZoneTimesProps {
  range: TimeRange;
  displayTimeZone: string;
  eventTimeZone: string;
}

/** The time in the display zone, and beside it in the event zone when their offsets differ. */
export function ZoneTimes({ range, displayTimeZone, eventTimeZone }: ZoneTimesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, uses24HourClock } = useLocalePreferences();
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const hasTwoZones = !haveSameUtcOffset(range.startMs, displayTimeZone, eventTimeZone);

  function renderColumn(label: string, timeZone: string) {
    return (
      <View accessible role="group" style={styles.column}>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <AppText variant={uses24HourClock ? 'hero' : 'title'} isTabular>
          {hasTwoZones ? formatTime(range.startMs, timeZone) : formatTimeRange(range, timeZone)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatDate(range.startMs, timeZone)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.columns}>
      {renderColumn(
        t('detail.yourTime', { city: getTimeZoneCity(displayTimeZone, language) }),
        displayTimeZone,
      )}
      {hasTwoZones && <View style={styles.separator} />}
      {hasTwoZones && renderColumn(getTimeZoneCity(eventTimeZone, language), eventTimeZone)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', gap: spacing.m },
  column: { flex: 1, justifyContent: 'flex-end' },
  separator: { width: 1, backgroundColor: colors.border },
}));
