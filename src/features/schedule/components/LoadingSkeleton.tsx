import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';

const CARD_OPACITIES = [1, 0.8, 0.55, 0.3];

export function LoadingSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('schedule.loading')} style={styles.skeleton}>
      <View style={[styles.bar, styles.heading]} />
      {CARD_OPACITIES.map(opacity => (
        <Card key={opacity} isPadded style={[styles.card, { opacity }]}>
          <View style={[styles.bar, styles.title]} />
          <View style={[styles.bar, styles.subtitle]} />
          <View style={[styles.bar, styles.badge]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { flex: 1, gap: spacing.m, overflow: 'hidden', padding: spacing.l },
  card: { gap: 10 },
  bar: { borderRadius: radius.badge, backgroundColor: colors.border },
  heading: { width: '35%', height: 18, marginTop: 6 },
  title: { width: '50%', height: 16 },
  subtitle: { width: '75%', height: 12 },
  badge: { width: 64, height: 20 },
}));
