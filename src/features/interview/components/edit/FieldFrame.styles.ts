import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { sizes, spacing } from '../../../../theme/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  tile: { alignSelf: 'flex-start' },
  footer: {
    marginTop: -spacing.xs,
    paddingLeft: spacing.l + sizes.iconTile + spacing.m,
    paddingRight: spacing.l,
    paddingBottom: spacing.m,
  },
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.s },
  message: { flexGrow: 1, flexBasis: 150 },
}));
