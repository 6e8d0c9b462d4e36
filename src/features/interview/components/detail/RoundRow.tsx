import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutcomeBadge } from '../../../../components/OutcomeBadge';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Chevron } from '../../../../components/ui/Chevron';
import { rowStyles } from '../../../../components/ui/rowStyles';
import { Touchable } from '../../../../components/ui/Touchable';
import { WrapRow } from '../../../../components/ui/WrapRow';
import type { Interview } from '../../../../domain/interview';
import { getInterviewStatus } from '../../../../domain/status';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme/tokens';

interface RoundRowProps {
  interview: Interview;
  displayTimeZone: string;
  nowMs: number;
  onPress(): void;
}

export function RoundRow({ interview, displayTimeZone, nowMs, onPress }: RoundRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { round, position, startUtc, outcome, notes } = interview;
  const [firstNoteLine] = notes.trim().split('\n');
  const isUpcoming = outcome === 'pending' && getInterviewStatus(interview, nowMs) !== 'past';

  return (
    <Touchable style={rowStyles.row} onPress={onPress}>
      <View style={[rowStyles.content, styles.content]}>
        <WrapRow style={styles.header}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {round || position || t('detail.unnamedRound')}
          </AppText>
          {isUpcoming ? (
            <Badge tone="primary" label={t('detail.upcomingRound')} />
          ) : (
            <OutcomeBadge outcome={outcome} />
          )}
        </WrapRow>
        <AppText variant="secondary" color="secondaryText">
          {formatDateTime(Date.parse(startUtc), displayTimeZone)}
        </AppText>
        {firstNoteLine !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {firstNoteLine}
          </AppText>
        )}
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxs },
  header: { justifyContent: 'space-between' },
});
