import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.l },
}));
