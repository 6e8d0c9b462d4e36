import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../contexts/DialogContext';
import type { Interview } from '../../../domain/interview';
import { createTimeRange } from '../../../domain/timeRange';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInterviewMutations } from '../../../hooks/useInterviewMutations';
import { useDisplayTimeZone } from '../../../hooks/useSettings';
import { replaceFormWithDetail } from '../../../navigation/replaceFormWithDetail';
import { useCalendarExport } from '../../calendarExport';
import { useRequestReminderPermission } from '../../reminders';
import { buildPastStartDialog, buildSaveFailureDialog } from '../dialogs';
import type { FormValues } from '../form/formSchema';
import { getFormValues, getInterviewFields, getStartMs } from '../form/formValues';

/** Updates `savedInterview`, or creates an interview when there is none, then shows it. */
export function useSaveInterview(
  savedInterview: Interview | undefined,
  source: Interview['source'],
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const { formatDateTime } = useFormatter();
  const displayTimeZone = useDisplayTimeZone();
  const { createInterview, updateInterview } = useInterviewMutations();
  const { offerEventUpdate } = useCalendarExport();
  const requestReminderPermission = useRequestReminderPermission();

  function isStartUnchanged({ startLocal, timeZone }: FormValues): boolean {
    const savedValues = savedInterview && getFormValues(savedInterview);
    return savedValues?.startLocal === startLocal && savedValues.timeZone === timeZone;
  }

  async function confirmStart(values: FormValues): Promise<boolean> {
    const { startMs, endMs } = createTimeRange(getStartMs(values), values.durationMin);
    if (startMs >= Date.now() || isStartUnchanged(values)) {
      return true;
    }
    const state = endMs > Date.now() ? 'started' : 'ended';
    const dialog = buildPastStartDialog(t, state, formatDateTime(startMs, displayTimeZone));
    return (await showDialog(dialog)).isConfirmed;
  }

  function writeInterview(values: FormValues): Promise<Interview> {
    const fields = getInterviewFields(values);
    if (savedInterview === undefined) {
      return createInterview({ ...fields, source });
    }
    // An imported start can be the second occurrence of a repeated wall time.
    const { startUtc } = isStartUnchanged(values) ? savedInterview : fields;
    return updateInterview(savedInterview.id, { ...fields, startUtc });
  }

  return async function saveInterview(values: FormValues): Promise<void> {
    // A second tap can arrive after the first has saved and while the screen is closing.
    if (!navigation.isFocused() || !(await confirmStart(values))) {
      return;
    }
    let interview: Interview;
    try {
      interview = await writeInterview(values);
    } catch (error) {
      await showDialog(buildSaveFailureDialog(t, error));
      return;
    }
    navigation.dispatch(replaceFormWithDetail(interview.id));
    await requestReminderPermission();
    await offerEventUpdate(interview);
  };
}
