import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Marks a row that opens a screen or a sheet. */
export function Chevron() {
  const { colors } = useTheme();

  return (
    <View style={styles.chevron}>
      <ChevronRight size={18} color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the glyph's own side bearing.
  chevron: { marginHorizontal: -spacing.xs },
});
