import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CompanyAvatar } from '../../../../components/CompanyAvatar';
import { OutcomeBadge } from '../../../../components/OutcomeBadge';
import { PlatformBadge } from '../../../../components/PlatformBadge';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Card } from '../../../../components/ui/Card';
import { Divider } from '../../../../components/ui/Divider';
import { WrapRow } from '../../../../components/ui/WrapRow';
import type { Interview } from '../../../../domain/interview';
import { getInterviewStatus } from '../../../../domain/status';
import { getTimeRange } from '../../../../domain/timeRange';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme/tokens';
import { ZoneTimes } from './ZoneTimes';

interface SummaryCardProps {
  interview: Interview;
  displayTimeZone: string;
  nowMs: number;
}

export function SummaryCard({ interview, displayTimeZone, nowMs }: SummaryCardProps) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatter();
  const { company, position, round, outcome, platform, durationMin, eventTimeZone } = interview;
  const range = getTimeRange(interview);
  const status = getInterviewStatus(interview, nowMs);
  const countdown = status === 'past' ? null : formatCountdown(range, nowMs);

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <CompanyAvatar company={company} />
        <View style={styles.names}>
          <AppText role="heading" variant="title" selectable>
            {company}
          </AppText>
          {position !== '' && (
            <AppText color="secondaryText" selectable>
              {position}
            </AppText>
          )}
        </View>
      </View>
      <WrapRow>
        {outcome !== 'pending' && <OutcomeBadge outcome={outcome} />}
        {status === 'in_progress' && <Badge tone="success" label={t('common.inProgress')} />}
        {countdown !== null && <Badge tone="primary" icon={Timer} label={countdown} />}
        <PlatformBadge platform={platform} />
        {round ? <Badge icon={Flag} label={round} /> : null}
        <Badge label={t('common.time.minutes', { count: durationMin })} />
      </WrapRow>
      <Divider />
      <ZoneTimes range={range} displayTimeZone={displayTimeZone} eventTimeZone={eventTimeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  names: { flex: 1 },
});
