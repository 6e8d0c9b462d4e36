import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', gap: spacing.s, paddingHorizontal: spacing.xs },
  privacyText: { flex: 1 },
});
