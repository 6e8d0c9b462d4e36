import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  sections: { gap: spacing.m },
  notes: { ...typography.body, minHeight: 96, maxHeight: 240 },
});
