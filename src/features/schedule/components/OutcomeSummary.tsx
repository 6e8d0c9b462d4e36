import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { OutcomeCounts } from '../lists/historyItems';

export function OutcomeSummary({ counts }: { counts: OutcomeCounts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = [
    { label: t('common.outcomes.passed'), count: counts.passed, color: colors.success },
    { label: t('common.outcomes.pending'), count: counts.pending, color: colors.primaryText },
    { label: t('common.outcomes.rejected'), count: counts.rejected, color: colors.danger },
    {
      label: t('schedule.history.otherOutcomes'),
      count: counts.cancelled + counts.no_result,
      color: colors.muted,
    },
  ];

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.figures}>
        {segments.map(({ label, count, color }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={styles.figure}
          >
            <AppText variant="title" isTabular>
              {count}
            </AppText>
            <View style={styles.legend}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <AppText variant="label" color="secondaryText">
                {label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <View style={styles.bar}>
        {segments
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: count, backgroundColor: color }]}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figure: { flexGrow: 1, minWidth: '20%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: spacing.s, height: spacing.s, borderRadius: radius.pill },
});
