import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { CardAction } from './cardActions';

const ACTION_WIDTH = 68;

/** The label has to fit into ACTION_WIDTH. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SwipeActionPanelProps {
  cardActions: CardAction[];
  /** A covered panel keeps its width, which the swipe measures, but mounts no buttons. */
  isRevealed: boolean;
  onPressAction(cardAction: CardAction): void;
}

export function SwipeActionPanel({
  cardActions,
  isRevealed,
  onPressAction,
}: SwipeActionPanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { width: cardActions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        cardActions.map(cardAction => (
          <Touchable
            key={cardAction.label}
            style={styles.action}
            onPress={() => onPressAction(cardAction)}
          >
            <View style={[styles.circle, cardAction.isDestructive && styles.destructiveCircle]}>
              <cardAction.icon
                size={19}
                color={cardAction.isDestructive ? colors.card : colors.onPrimary}
              />
            </View>
            <AppText
              variant="label"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {cardAction.label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  circle: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  destructiveCircle: { backgroundColor: colors.danger },
}));
