import { StyleSheet } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  banners: { gap: spacing.m },
  addButtonClearance: { height: sizes.button + spacing.s },
  content: { flex: 1 },
  addButton: {
    position: 'absolute',
    right: spacing.l,
    bottom: spacing.l,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: shadows.primary,
  },
});
