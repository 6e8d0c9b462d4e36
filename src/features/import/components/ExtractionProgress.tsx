import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { InvitationInput } from '../hooks/useInvitationInput';
import { ScanLine } from './ScanLine';
import { ScreenshotPreview } from './ScreenshotPreview';

export function ExtractionProgress({ text, screenshot }: InvitationInput) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const title = screenshot ? t('importing.readingScreenshot') : t('importing.readingText');
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      {screenshot ? (
        <ScreenshotPreview screenshot={screenshot}>
          <ScanLine />
        </ScreenshotPreview>
      ) : (
        <View style={styles.textPreview}>
          <AppText variant="secondary" color="secondaryText" numberOfLines={12}>
            {text}
          </AppText>
          <ScanLine />
        </View>
      )}
      <View role="status" style={styles.status}>
        <View style={styles.titleRow}>
          <ActivityIndicator aria-hidden color={colors.primaryText} />
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('importing.readingHint')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xl, padding: spacing.xl },
  textPreview: {
    minHeight: 120,
    overflow: 'hidden',
    padding: spacing.l,
    borderRadius: radius.tile,
    backgroundColor: colors.neutralFill,
  },
  status: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
  },
  title: { flexShrink: 1 },
}));
