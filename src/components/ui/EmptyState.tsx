import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  message: string;
}

/** Fills its parent with a centred message. `children` are the buttons below it. */
export function EmptyState({
  icon: Icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={styles.iconTile}>
          <Icon size={32} color={colors.primaryText} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  text: { gap: spacing.s },
  actions: { alignSelf: 'stretch', gap: spacing.m },
}));
