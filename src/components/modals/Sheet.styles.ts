import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, spacing } from '../../theme/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.s,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', paddingLeft: spacing.l, paddingRight: spacing.xs },
  headerText: { flex: 1, gap: spacing.xxs, paddingVertical: 10 },
  content: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.xs,
    paddingBottom: spacing.l,
  },
  list: { flex: 1 },
}));
