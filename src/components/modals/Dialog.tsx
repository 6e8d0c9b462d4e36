import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalLayer } from '../../contexts/ModalLayerContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_DURATION_MS, radius, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Checkbox } from '../ui/Checkbox';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Omit it for a notice with one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Adds a checkbox, initially checked. */
  checkboxLabel?: string;
}

export interface DialogResult {
  isConfirmed: boolean;
  /** False when the dialog has no checkbox. */
  isChecked: boolean;
}

interface DialogProps extends DialogOptions {
  onClose(result: DialogResult): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  checkboxLabel,
  onClose,
}: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isChecked, setIsChecked] = useState(checkboxLabel !== undefined);

  function cancelDialog() {
    onClose({ isConfirmed: false, isChecked });
  }

  useModalLayer(true, cancelDialog);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          {checkboxLabel !== undefined && (
            <Checkbox label={checkboxLabel} isChecked={isChecked} onChange={setIsChecked} />
          )}
        </ScrollView>
        <ButtonRow>
          {cancelLabel !== undefined && (
            <Button variant="neutral" size="medium" label={cancelLabel} onPress={cancelDialog} />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            size="medium"
            label={confirmLabel}
            onPress={() => onClose({ isConfirmed: true, isChecked })}
          />
        </ButtonRow>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '92%',
    gap: spacing.l,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.s },
}));
