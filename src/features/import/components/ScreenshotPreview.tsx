import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScreenshotImage } from '../../../components/ScreenshotImage';
import type { Screenshot } from '../../../services/ScreenshotPicker';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/tokens';

const MAX_WINDOW_HEIGHT_RATIO = 0.42;

/** The whole screenshot, scaled to fit. `children` are laid over it. */
export function ScreenshotPreview({
  screenshot,
  children,
}: PropsWithChildren<{ screenshot: Screenshot }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const width = (maxHeight * screenshot.widthPx) / screenshot.heightPx;

  return (
    <View style={[styles.frame, { width }]}>
      <ScreenshotImage screenshot={screenshot} label={t('importing.screenshotLabel')} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    maxWidth: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
  },
}));
