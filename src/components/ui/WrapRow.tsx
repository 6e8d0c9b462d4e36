import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

/** A row of chips or badges that continues on the next line when it runs out of width. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.s,
  },
});
