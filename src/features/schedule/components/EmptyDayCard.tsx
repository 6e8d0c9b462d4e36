import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/tokens';

export function EmptyDayCard({ onAddInterview }: { onAddInterview(): void }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <AppText variant="cardTitle" color="secondaryText" isCentered>
        {t('schedule.calendar.emptyDay')}
      </AppText>
      <Button
        variant="tint"
        size="medium"
        icon={Plus}
        label={t('schedule.calendar.addInterview')}
        onPress={onAddInterview}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xxl,
  },
});
