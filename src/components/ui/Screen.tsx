import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** The page background with the side insets. Headers and footers add the top and bottom insets. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
