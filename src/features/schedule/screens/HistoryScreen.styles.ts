import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: { gap: spacing.m },
  monthHeading: { paddingVertical: spacing.m },
});
