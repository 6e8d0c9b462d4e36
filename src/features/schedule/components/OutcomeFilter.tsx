import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { OUTCOMES, type Outcome } from '../../../domain/interview';
import { spacing } from '../../../theme/tokens';

interface OutcomeFilterProps {
  /** Null for every outcome. */
  selectedOutcome: Outcome | null;
  /** Shown on the selected chip. */
  interviewCount: number;
  onSelectOutcome(outcome: Outcome | null): void;
}

export function OutcomeFilter({
  selectedOutcome,
  interviewCount,
  onSelectOutcome,
}: OutcomeFilterProps) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('schedule.history.outcomeFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...OUTCOMES].map(outcome => {
        const name =
          outcome === null ? t('schedule.history.allOutcomes') : t(`common.outcomes.${outcome}`);
        const isSelected = outcome === selectedOutcome;
        return (
          <Chip
            key={name}
            role="radio"
            label={isSelected ? `${name} ${interviewCount}` : name}
            isSelected={isSelected}
            onPress={() => onSelectOutcome(outcome)}
          />
        );
      })}
    </ScrollView>
  );
}

// The negative margins let the chips scroll to the screen's edges, and keep their hit slop inside.
const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.l, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.l, paddingVertical: spacing.xs },
});
