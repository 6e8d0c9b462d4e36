import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { IconTile } from '../../../../components/ui/IconTile';
import { rowStyles } from '../../../../components/ui/rowStyles';
import { WrapRow } from '../../../../components/ui/WrapRow';

interface ValueRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  numberOfLines?: number;
  copyLabel?: string;
  onCopy?(): void;
}

export function ValueRow({ icon, label, value, numberOfLines, copyLabel, onCopy }: ValueRowProps) {
  const { t } = useTranslation();

  return (
    <View style={[rowStyles.row, styles.row]}>
      <IconTile icon={icon} />
      <WrapRow style={rowStyles.content}>
        <View style={styles.text}>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="bodyStrong" isTabular selectable numberOfLines={numberOfLines}>
            {value}
          </AppText>
        </View>
        {onCopy && (
          <Button
            variant="tint"
            size="small"
            icon={Copy}
            label={copyLabel ?? t('common.copy')}
            aria-label={copyLabel ?? t('detail.copyField', { field: label })}
            onPress={onCopy}
          />
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  // With large system text, the button moves below the value instead of squeezing it.
  text: { flexGrow: 1, flexBasis: 96 },
});
