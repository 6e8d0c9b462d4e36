import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

interface BannerProps extends PropsWithChildren {
  tone: 'warning' | 'danger';
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon: Icon, title, message, action, children }: BannerProps) {
  const { foreground, background } = useTheme().tones[tone];
  useAnnouncement(joinLabels(title, message ?? null));

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon size={20} color={foreground} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message !== undefined && <AppText variant="secondary">{message}</AppText>}
          {children}
        </View>
        {action && <Button variant={tone} size="small" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.m,
    borderRadius: radius.button,
  },
  // The action moves below the text when the text would be narrower than its flexBasis.
  // Yoga ignores that flexBasis if the text also has flexShrink.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.s,
  },
  text: { flexGrow: 1, flexBasis: 200, gap: spacing.xxs },
});
