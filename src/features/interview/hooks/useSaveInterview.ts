import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
import {
  getChangedFields,
  getFormValues,
  getInterviewFields,
  getStartMs,
} from '../form/formValues';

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
  const [initialValues] = useState(() => savedInterview && getFormValues(savedInterview));

  async function confirmStart(values: FormValues): Promise<boolean> {
    const { startMs, endMs } = createTimeRange(getStartMs(values), values.durationMin);
    if (startMs >= Date.now() || (initialValues && startMs === getStartMs(initialValues))) {
      return true;
    }
    const state = endMs > Date.now() ? 'started' : 'ended';
    const dialog = buildPastStartDialog(t, state, formatDateTime(startMs, displayTimeZone));
    return (await showDialog(dialog)).isConfirmed;
  }

  function writeInterview(values: FormValues): Promise<Interview> {
    return savedInterview && initialValues
      ? updateInterview(savedInterview.id, getChangedFields(initialValues, values))
      : createInterview({ ...getInterviewFields(values), source });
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
    if (savedInterview) {
      await offerEventUpdate(savedInterview, interview);
    }
  };
}
