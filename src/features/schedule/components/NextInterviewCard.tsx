import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlatformBadge } from '../../../components/PlatformBadge';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Touchable } from '../../../components/ui/Touchable';
import { WrapRow } from '../../../components/ui/WrapRow';
import { getTimeRange } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { listRecordActions } from './cardActions';
import type { CardProps } from './cardProps';
import { ConflictBadge } from './ConflictBadge';
import { EventZoneBadge } from './EventZoneBadge';
import { joinLabels } from '../../../domain/text';
import { NextInterviewFooter } from './NextInterviewFooter';
import { SwipeableCard } from './SwipeableCard';

export const NextInterviewCard = memo(function NextInterviewCardContent({
  interview,
  displayTimeZone,
  marker,
  isInProgress,
  countdown,
  actions,
}: CardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeRange } = useFormatter();
  const subtitle = joinLabels(interview.position, interview.round);

  return (
    <SwipeableCard
      interviewId={interview.id}
      trailingActions={listRecordActions(interview, actions, t)}
    >
      {accessibilityActionProps => (
        <View style={styles.card}>
          <Touchable
            {...accessibilityActionProps}
            style={styles.summary}
            onPress={() => actions.openDetail(interview)}
          >
            <WrapRow style={styles.statusRow}>
              <AppText variant="secondaryStrong" color="onPrimarySecondary">
                {isInProgress ? t('common.inProgress') : t('schedule.upcoming.upNext')}
              </AppText>
              {countdown !== null && <Badge icon={Timer} label={countdown} tone="onPrimary" />}
            </WrapRow>
            <AppText variant="hero" color="onPrimary" numberOfLines={2}>
              {interview.company}
            </AppText>
            {subtitle !== '' && (
              <AppText color="onPrimarySecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
            <WrapRow style={styles.timeRow}>
              <AppText variant="heading" color="onPrimary" isTabular style={styles.timeRange}>
                {formatTimeRange(getTimeRange(interview), displayTimeZone)}
              </AppText>
              <PlatformBadge platform={interview.platform} tone="onPrimary" />
              {marker === 'conflict' && <ConflictBadge />}
              <EventZoneBadge
                interview={interview}
                displayTimeZone={displayTimeZone}
                tone="onPrimary"
              />
            </WrapRow>
          </Touchable>
          <NextInterviewFooter interview={interview} actions={actions} />
        </View>
      )}
    </SwipeableCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: spacing.m, borderRadius: radius.card, backgroundColor: colors.primary },
  summary: { padding: spacing.l, paddingBottom: spacing.m },
  statusRow: { justifyContent: 'space-between', marginBottom: 6 },
  timeRow: { marginTop: 10 },
  timeRange: { marginRight: spacing.xxs },
}));
