import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Leave unset for a card of rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.l },
}));
