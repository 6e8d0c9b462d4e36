import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
  onBack(): void;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();

  return (
    <HeaderBar>
      <View style={styles.side}>
        <IconButton icon={ChevronLeft} iconSize={24} label={t('common.back')} onPress={onBack} />
      </View>
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.trailingSide]}>
        {action && <Button variant="text" size="medium" {...action} />}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: sizes.touchTarget },
  trailingSide: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
