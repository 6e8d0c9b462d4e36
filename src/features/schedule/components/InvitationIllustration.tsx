import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

/** A message behind the interview card that it becomes. */
export function InvitationIllustration() {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={236} height={172} viewBox="0 0 236 172">
        <Circle cx={118} cy={86} r={86} fill={colors.primary} fillOpacity={0.12} />
        <G transform="rotate(-6 77 64)">
          <Rect
            x={6}
            y={22}
            width={142}
            height={84}
            rx={14}
            fill={colors.card}
            stroke={colors.border}
          />
          <Path
            d="M23 42h64M23 57h91M23 87h44"
            stroke={colors.border}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Path
            d="M23 72h86"
            stroke={colors.primaryText}
            strokeOpacity={0.45}
            strokeWidth={7}
            strokeLinecap="round"
          />
        </G>
        <G transform="rotate(4 154 114)">
          <Rect x={76} y={85} width={156} height={58} rx={14} fill={colors.primary} />
          <G fill="none" stroke={colors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
            <Rect x={94} y={103} width={23} height={23} rx={3} strokeWidth={2} />
            <Path d="M100 100v6M111 100v6M94 111h23M102 118l3 3 5-6" strokeWidth={2} />
            <Path d="M134 107h70" strokeWidth={8} />
            <Path d="M134 123h40" strokeWidth={8} strokeOpacity={0.55} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
