import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/** The layout that every row in a RowGroup shares: tile, flexible content, accessory. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  content: { flex: 1 },
});
