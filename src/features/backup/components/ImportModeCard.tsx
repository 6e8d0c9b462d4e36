import Merge from 'lucide-react-native/icons/merge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Chevron } from '../../../components/ui/Chevron';
import { IconTile } from '../../../components/ui/IconTile';
import { rowStyles } from '../../../components/ui/rowStyles';
import { Touchable } from '../../../components/ui/Touchable';
import { WrapRow } from '../../../components/ui/WrapRow';
import { spacing } from '../../../theme/tokens';
import type { ImportMode, ImportPlan } from '../importBackup';

const TILES_BY_MODE = {
  merge: { icon: Merge, tone: 'primary' },
  replace: { icon: RefreshCw, tone: 'danger' },
} as const;

interface ImportModeCardProps {
  mode: ImportMode;
  plan: ImportPlan;
  onPress(): void;
}

export function ImportModeCard({ mode, plan, onPress }: ImportModeCardProps) {
  const { t } = useTranslation();
  const changes = [
    { name: 'added', count: plan.addedCount, tone: 'success' },
    { name: 'updated', count: plan.updatedCount, tone: 'primary' },
    { name: 'removed', count: plan.removedInterviews.length, tone: 'danger' },
  ] as const;

  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={rowStyles.row}>
          <IconTile {...TILES_BY_MODE[mode]} />
          <View style={rowStyles.content}>
            <AppText variant="cardTitle">{t(`backup.modes.${mode}.title`)}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(`backup.modes.${mode}.description`)}
            </AppText>
          </View>
          <Chevron />
        </View>
        <WrapRow style={styles.changes}>
          {changes.map(({ name, count, tone }) => (
            <Badge
              key={name}
              tone={count > 0 ? tone : 'neutral'}
              label={t(`backup.changes.${name}`, { count })}
            />
          ))}
        </WrapRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  changes: { paddingHorizontal: spacing.l, paddingBottom: spacing.l },
});
