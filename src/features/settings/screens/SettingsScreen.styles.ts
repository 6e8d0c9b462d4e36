import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  defaultReminders: { gap: spacing.s, paddingHorizontal: spacing.l, paddingVertical: 14 },
  privacyNote: { flexDirection: 'row', gap: spacing.m },
  privacyText: { flex: 1 },
  version: { paddingVertical: spacing.xs },
});
