import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { PlatformBadge } from '../../../components/PlatformBadge';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Subtitle } from '../../../components/ui/Subtitle';
import { Touchable } from '../../../components/ui/Touchable';
import { WrapRow } from '../../../components/ui/WrapRow';
import { getTimeRange } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';
import { radius, spacing } from '../../../theme/tokens';
import { listJoinActions, listRecordActions } from './cardActions';
import type { CardProps } from './cardProps';
import { ConflictBadge } from './ConflictBadge';
import { EventZoneBadge } from './EventZoneBadge';
import { joinLabels } from '../../../domain/text';
import { SwipeableCard } from './SwipeableCard';

interface TimelineCardProps extends CardProps {
  showsTimeRange: boolean;
}

export function TimelineCard({
  interview,
  displayTimeZone,
  marker,
  isInProgress,
  countdown,
  actions,
  showsTimeRange,
}: TimelineCardProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();

  return (
    <SwipeableCard
      interviewId={interview.id}
      leadingActions={listJoinActions(interview, actions, t)}
      trailingActions={listRecordActions(interview, actions, t)}
    >
      {accessibilityActionProps => (
        <Card style={styles.card}>
          <Touchable
            {...accessibilityActionProps}
            style={styles.content}
            onPress={() => actions.openDetail(interview)}
          >
            {showsTimeRange && (
              <AppText variant="secondaryStrong" isTabular>
                {formatTimeRange(getTimeRange(interview), displayTimeZone)}
              </AppText>
            )}
            <AppText variant="cardTitle" numberOfLines={2}>
              {interview.company}
            </AppText>
            <Subtitle numberOfLines={2}>{joinLabels(interview.position, interview.round)}</Subtitle>
            <WrapRow style={styles.badges}>
              <PlatformBadge platform={interview.platform} />
              {marker === 'conflict' && <ConflictBadge />}
              {marker === 'past' && <OutcomeBadge outcome={interview.outcome} />}
              {countdown !== null && (
                <Badge label={countdown} tone={isInProgress ? 'success' : 'primary'} />
              )}
              <EventZoneBadge interview={interview} displayTimeZone={displayTimeZone} />
            </WrapRow>
          </Touchable>
        </Card>
      )}
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.button },
  content: { paddingHorizontal: 14, paddingVertical: spacing.m },
  badges: { marginTop: spacing.s, rowGap: 6 },
});
