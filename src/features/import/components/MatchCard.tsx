import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CompanyAvatar } from '../../../components/CompanyAvatar';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/RowGroup';
import { rowStyles } from '../../../components/ui/rowStyles';
import { Subtitle } from '../../../components/ui/Subtitle';
import { WrapRow } from '../../../components/ui/WrapRow';
import { joinLabels } from '../../../domain/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { getStartMs, type FormValues } from '../../interview';
import type { ComparedField, InterviewMatch } from '../matchInterviews';

interface MatchCardProps {
  match: InterviewMatch;
  displayTimeZone: string;
}

/** The saved interview, and each field that an update would change. */
export function MatchCard({ match, displayTimeZone }: MatchCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatter();
  const { kind, oldValues, newValues } = match;
  const changedFields = kind === 'cancellation' ? [] : match.changedFields;
  const subtitle = joinLabels(oldValues.position, oldValues.round);

  function formatValue(values: FormValues, field: ComparedField): string {
    switch (field) {
      case 'startLocal':
        return formatDateTime(getStartMs(values), displayTimeZone);
      case 'durationMin':
        return t('common.time.minutes', { count: values.durationMin });
      case 'platform':
        return t(`common.platforms.${values.platform}`);
      default:
        return values[field] || t('importing.match.emptyValue');
    }
  }

  function renderChange(field: ComparedField) {
    const label = t(`common.fields.${field}`);
    const oldValue = formatValue(oldValues, field);
    const newValue = formatValue(newValues, field);

    return (
      <View
        key={field}
        accessible
        role="group"
        aria-label={t('importing.match.change', { field: label, oldValue, newValue })}
        style={styles.change}
      >
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <WrapRow style={styles.values}>
          <AppText
            color="secondaryText"
            numberOfLines={2}
            style={oldValues[field] !== '' && styles.replacedValue}
          >
            {oldValue}
          </AppText>
          <ArrowRight size={16} color={colors.secondaryText} />
          <AppText variant="bodyStrong" numberOfLines={2}>
            {newValue}
          </AppText>
        </WrapRow>
      </View>
    );
  }

  return (
    <RowGroup>
      <View style={rowStyles.row}>
        <CompanyAvatar company={oldValues.company} />
        <View style={rowStyles.content}>
          <AppText variant="cardTitle">{oldValues.company}</AppText>
          <Subtitle>{subtitle}</Subtitle>
          {!changedFields.includes('startLocal') && (
            <AppText variant="secondary" color="secondaryText">
              {formatValue(oldValues, 'startLocal')}
            </AppText>
          )}
        </View>
      </View>
      {changedFields.map(renderChange)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: spacing.l, paddingVertical: 10 },
  values: { rowGap: 0 },
  replacedValue: { textDecorationLine: 'line-through' },
});
