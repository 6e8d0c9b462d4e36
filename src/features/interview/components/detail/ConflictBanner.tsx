import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Banner } from '../../../../components/ui/Banner';
import { Chevron } from '../../../../components/ui/Chevron';
import { rowStyles } from '../../../../components/ui/rowStyles';
import { Touchable } from '../../../../components/ui/Touchable';
import type { Interview } from '../../../../domain/interview';
import { getTimeRange } from '../../../../domain/timeRange';
import { useFormatter } from '../../../../hooks/useFormatter';
import { sizes, spacing } from '../../../../theme/tokens';

interface ConflictBannerProps {
  conflicts: readonly Interview[];
  displayTimeZone: string;
  onOpenInterview(interviewId: string): void;
}

export function ConflictBanner({
  conflicts,
  displayTimeZone,
  onOpenInterview,
}: ConflictBannerProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();

  return (
    <Banner tone="danger" icon={TriangleAlert} title={t('detail.conflictTitle')}>
      {conflicts.map(conflict => (
        <Touchable
          key={conflict.id}
          style={styles.row}
          onPress={() => onOpenInterview(conflict.id)}
        >
          <View style={rowStyles.content}>
            <AppText variant="secondaryStrong" numberOfLines={1}>
              {conflict.company}
            </AppText>
            <AppText variant="secondary" isTabular>
              {formatTimeRange(getTimeRange(conflict), displayTimeZone)}
            </AppText>
          </View>
          <Chevron />
        </Touchable>
      ))}
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.m },
});
