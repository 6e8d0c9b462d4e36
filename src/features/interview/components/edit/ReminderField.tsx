import Bell from 'lucide-react-native/icons/bell';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReminderOffsetChips } from '../../../../components/ReminderOffsetChips';
import { AppText } from '../../../../components/ui/AppText';
import { MINUTE_MS } from '../../../../domain/timeRange';
import { spacing } from '../../../../theme/tokens';
import { useFormTiming } from '../../form/useFormTiming';
import type { InterviewForm } from '../../form/useInterviewForm';
import { FieldFrame } from './FieldFrame';

export function ReminderField({ form, nowMs }: { form: InterviewForm; nowMs: number }) {
  const { t } = useTranslation();
  const { range } = useFormTiming(form);
  const offsetsMin = useWatch({ control: form.control, name: 'reminderOffsetsMin' });
  const areAllPast =
    range !== null &&
    offsetsMin.length > 0 &&
    offsetsMin.every(offsetMin => range.startMs - offsetMin * MINUTE_MS <= nowMs);

  return (
    <FieldFrame form={form} name="reminderOffsetsMin" icon={Bell}>
      <View style={styles.content}>
        <ReminderOffsetChips
          offsetsMin={offsetsMin}
          onChange={newOffsetsMin => form.setField('reminderOffsetsMin', newOffsetsMin)}
        />
        {areAllPast && (
          <AppText variant="secondary" color="warning">
            {t('edit.remindersPast')}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.s, marginTop: 6 },
});
