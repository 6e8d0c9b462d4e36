import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface ScreenContentProps extends PropsWithChildren {
  /** The main action, pinned above the bottom inset or the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling column of cards in a stack screen. Keeps the focused input above the footer. */
export function ScreenContent({ footer, scrollRef, children }: ScreenContentProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + spacing.l }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View
              style={styles.footerContent}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.m, padding: spacing.l },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
}));
