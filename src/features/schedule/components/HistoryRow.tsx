import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CompanyAvatar } from '../../../components/CompanyAvatar';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Divider';
import { rowStyles } from '../../../components/ui/rowStyles';
import { Subtitle } from '../../../components/ui/Subtitle';
import { Touchable } from '../../../components/ui/Touchable';
import type { Interview, Outcome } from '../../../domain/interview';
import { getTimeRange } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { listRecordActions } from './cardActions';
import type { CardProps } from './cardProps';
import { joinLabels } from '../../../domain/text';
import { SwipeableCard } from './SwipeableCard';

/** In points at the default text size. On a narrower screen the outcome goes below the text. */
const MIN_SINGLE_LINE_SCREEN_WIDTH = 340;

interface HistoryRowProps extends Pick<CardProps, 'interview' | 'displayTimeZone' | 'actions'> {
  /** The rows of one month are drawn as one card. */
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
  onMarkOutcome(interview: Interview): void;
}

export const HistoryRow = memo(function HistoryRowContent({
  interview,
  displayTimeZone,
  actions,
  isFirstInMonth,
  isLastInMonth,
  onMarkOutcome,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonthDay } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_LINE_SCREEN_WIDTH;
  const date = formatMonthDay(getTimeRange(interview).startMs, displayTimeZone);

  return (
    <View
      style={[styles.cell, isFirstInMonth && styles.firstCell, isLastInMonth && styles.lastCell]}
    >
      {!isFirstInMonth && <Divider isInset />}
      <SwipeableCard
        interviewId={interview.id}
        trailingActions={listRecordActions(interview, actions, t)}
      >
        {accessibilityActionProps => (
          <View style={[styles.content, !isStacked && styles.singleLine]}>
            <Touchable
              {...accessibilityActionProps}
              style={[rowStyles.row, isStacked ? styles.stackedSummary : styles.summary]}
              onPress={() => actions.openDetail(interview)}
            >
              <CompanyAvatar company={interview.company} />
              <View style={rowStyles.content}>
                <AppText variant="cardTitle" numberOfLines={2}>
                  {interview.company}
                </AppText>
                <Subtitle numberOfLines={1}>{interview.position}</Subtitle>
                <Subtitle numberOfLines={1}>{joinLabels(date, interview.round)}</Subtitle>
              </View>
            </Touchable>
            <View style={isStacked ? styles.stackedOutcome : styles.outcome}>
              <OutcomeButton outcome={interview.outcome} onPress={() => onMarkOutcome(interview)} />
            </View>
          </View>
        )}
      </SwipeableCard>
    </View>
  );
});

function OutcomeButton({ outcome, onPress }: { outcome: Outcome; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (outcome === 'pending') {
    return (
      <Button
        variant="tint"
        size="small"
        label={t('common.markOutcome')}
        style={styles.markButton}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('schedule.history.changeOutcome', { outcome: t(`common.outcomes.${outcome}`) })}
      style={styles.badgeButton}
      onPress={onPress}
    >
      <OutcomeBadge outcome={outcome} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { backgroundColor: colors.card },
  singleLine: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: spacing.s },
  outcome: { paddingRight: spacing.l },
  stackedSummary: { paddingBottom: 0 },
  stackedOutcome: {
    alignItems: 'flex-start',
    paddingLeft: spacing.l + sizes.touchTarget + spacing.m,
    paddingBottom: 6,
  },
  markButton: { marginVertical: spacing.xs, borderWidth: 1, borderColor: colors.primaryText },
  badgeButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
