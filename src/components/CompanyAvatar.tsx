import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './ui/AppText';

/** The company's initial on a colour that is stable for its name. */
export function CompanyAvatar({ company }: { company: string }) {
  const { avatarTones } = useTheme();
  const characters = [...company.toUpperCase()];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = avatarTones[checksum % avatarTones.length];

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <AppText variant="heading" allowFontScaling={false} style={{ color: foreground }}>
        {characters[0]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
