import { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Screenshot } from '../services/ScreenshotPicker';

/** Fills its parent's width at the screenshot's aspect ratio. */
export function ScreenshotImage({ screenshot, label }: { screenshot: Screenshot; label: string }) {
  const { base64, widthPx, heightPx } = screenshot;
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${base64}` }), [base64]);

  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={source}
      style={[styles.image, { aspectRatio: widthPx / heightPx }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%' },
});
