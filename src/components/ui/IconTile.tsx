import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, type ToneName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  /** For a tile on a surface that already has the tone's background. */
  isOnTint?: boolean;
}

export function IconTile({ icon: Icon, tone = 'primary', isOnTint }: IconTileProps) {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: isOnTint ? colors.card : background }]}>
      <Icon size={19} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
