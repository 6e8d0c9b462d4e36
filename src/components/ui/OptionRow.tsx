import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { rowStyles } from './rowStyles';
import { Subtitle } from './Subtitle';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

/** One choice of a single-select list. */
export function OptionRow({ title, subtitle, leading, isSelected, onPress }: OptionRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable role="radio" aria-checked={isSelected} style={rowStyles.row} onPress={onPress}>
      {leading}
      <View style={rowStyles.content}>
        <AppText variant="bodyStrong" color={isSelected ? 'primaryText' : 'text'}>
          {title}
        </AppText>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      {isSelected && <Check size={20} color={colors.primaryText} />}
    </Touchable>
  );
}
