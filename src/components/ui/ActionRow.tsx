import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { rowStyles } from './rowStyles';
import { Subtitle } from './Subtitle';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  accessory?: ReactNode;
  /** A `danger` row has a red title and no chevron. */
  tone?: ToneName;
  disabled?: boolean;
  onPress(): void;
}

export function ActionRow({
  icon,
  title,
  subtitle,
  value,
  accessory,
  tone,
  disabled,
  onPress,
}: ActionRowProps) {
  const isDestructive = tone === 'danger';

  return (
    <Touchable style={rowStyles.row} disabled={disabled} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View style={rowStyles.content}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        <Subtitle>{subtitle}</Subtitle>
      </View>
      {value !== undefined && (
        <AppText variant="secondary" color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {!isDestructive && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '36%' },
});
