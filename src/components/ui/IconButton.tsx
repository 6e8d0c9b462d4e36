import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  onPress(): void;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  iconSize = 22,
  onPress,
}: IconButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
