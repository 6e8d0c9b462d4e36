import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { spacing } from '../../../../theme/tokens';
import type { FieldFlags } from '../../form/fieldFlags';

interface ReviewBarProps {
  flags: FieldFlags;
  onViewInvitation(): void;
}

export function ReviewBar({ flags, onViewInvitation }: ReviewBarProps) {
  const { t } = useTranslation();
  const flagCount = Object.values(flags).filter(Boolean).length;

  return (
    <View style={styles.bar}>
      <AppText variant="secondaryStrong" color={flagCount > 0 ? 'warning' : 'success'}>
        {flagCount > 0 ? t('edit.flagCount', { count: flagCount }) : t('edit.noFlags')}
      </AppText>
      <Button
        variant="text"
        size="small"
        icon={ScanText}
        label={t('edit.viewInvitation')}
        onPress={onViewInvitation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.s,
    marginLeft: spacing.xs,
    marginRight: -spacing.s,
  },
});
