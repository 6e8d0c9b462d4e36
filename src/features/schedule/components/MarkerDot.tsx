import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/tokens';
import type { EntryMarker } from '../lists/scheduleEntries';

export function MarkerDot({ marker, size }: { marker: EntryMarker; size: number }) {
  const styles = useStyles();

  return <View style={[styles[marker], { width: size, height: size }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  upcoming: { borderRadius: radius.pill, backgroundColor: colors.primaryText },
  past: { borderRadius: radius.pill, backgroundColor: colors.muted },
  // A diamond, so that colour is not the only sign of a conflict.
  conflict: { borderRadius: 1, backgroundColor: colors.danger, transform: [{ rotate: '45deg' }] },
}));
