import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, shadows, spacing, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

const VISIBILITY_MS_BY_TYPE = { success: 2_000, error: 4_000 };

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS_BY_TYPE[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps {
  icon: LucideIcon;
  iconColor: ColorName;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ icon: Icon, iconColor, text1, isVisible }: ToastCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon size={20} color={colors[iconColor]} />
      <AppText variant="bodyStrong" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastCard {...params} icon={CircleCheck} iconColor="success" />,
  error: params => <ToastCard {...params} icon={CircleAlert} iconColor="danger" />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.xs} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Only as wide as its text, so that a short toast does not cover the header's buttons.
  card: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.l,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
