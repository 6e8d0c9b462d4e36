import Crop from 'lucide-react-native/icons/crop';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_READABLE_IMAGE_WIDTH_PX } from '../../../../contract';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import type { Screenshot } from '../../../services/ScreenshotPicker';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { ScreenshotPreview } from './ScreenshotPreview';

interface ScreenshotCardProps {
  screenshot: Screenshot;
  onRemove(): void;
}

export function ScreenshotCard({ screenshot, onRemove }: ScreenshotCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      {screenshot.widthPx < MIN_READABLE_IMAGE_WIDTH_PX && (
        <Banner
          tone="warning"
          icon={Crop}
          title={t('importing.longScreenshot.title')}
          message={t('importing.longScreenshot.message')}
        />
      )}
      <Card isPadded>
        <ScreenshotPreview screenshot={screenshot} />
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            iconSize={20}
            label={t('importing.removeScreenshot')}
            onPress={onRemove}
          />
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  removeButton: {
    position: 'absolute',
    top: spacing.m,
    right: spacing.m,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralFill,
  },
}));
