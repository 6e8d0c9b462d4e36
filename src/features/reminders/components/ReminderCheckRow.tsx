import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { rowStyles } from '../../../components/ui/rowStyles';
import { useTheme } from '../../../theme/useTheme';
import type { ReminderFix } from '../hooks/useReminderFix';

interface ReminderCheckRowProps {
  icon: LucideIcon;
  fix: Exclude<ReminderFix, 'vendor_power'>;
  hasPassed: boolean;
  onFix(fix: ReminderFix): void;
}

export function ReminderCheckRow({ icon, fix, hasPassed, onFix }: ReminderCheckRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={rowStyles.row}>
      <IconTile icon={icon} tone={hasPassed ? 'success' : 'warning'} />
      <View style={rowStyles.content}>
        <AppText variant="bodyStrong">{t(`reminders.checks.${fix}.title`)}</AppText>
        <AppText variant="secondary" color={hasPassed ? 'secondaryText' : 'warning'}>
          {t(`reminders.checks.${fix}.${hasPassed ? 'passed' : 'failed'}`)}
        </AppText>
      </View>
      {hasPassed ? (
        <Check size={20} color={colors.success} />
      ) : (
        <Button
          variant="warning"
          size="small"
          label={t(`reminders.fixes.${fix}`)}
          onPress={() => onFix(fix)}
        />
      )}
    </View>
  );
}
