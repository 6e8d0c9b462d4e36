import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalLayer } from '../../contexts/ModalLayerContext';
import { MOTION_DURATION_MS, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Subtitle } from '../ui/Subtitle';
import { useStyles } from './Sheet.styles';

const LIST_SNAP_POINTS = ['88%'];

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /**
   * `content` fits and scrolls its padded children. `list` has a fixed height, and its children
   * supply their own scrollable, padding and bottom inset.
   */
  layout?: 'content' | 'list';
  onClose(): void;
}

export function Sheet({
  isOpen,
  title,
  subtitle,
  layout = 'content',
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: MOTION_DURATION_MS });
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useModalLayer(isOpen, onClose);

  // BottomSheetModal cannot be presented again after a dismiss() while it is not presented.
  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  /** Also runs after a dismiss() of our own, which must not be reported to the parent. */
  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.headerText}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={onClose} />
    </View>
  );
  const dialogProps = { role: 'dialog', 'aria-label': title, 'aria-hidden': !isOpen } as const;

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the sheet one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      topInset={top + spacing.l}
      enableDynamicSizing={layout === 'content'}
      snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {layout === 'list' ? (
        <View {...dialogProps} style={styles.list}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View {...dialogProps} style={{ paddingBottom: bottom }}>
            {header}
            <View style={styles.content}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}
