import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type ToneName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: ToneName;
}

export function Badge({ label, icon: Icon, tone = 'neutral' }: BadgeProps) {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText variant="badge" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
