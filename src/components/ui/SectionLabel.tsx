import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="secondaryStrong" color="secondaryText" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
});
