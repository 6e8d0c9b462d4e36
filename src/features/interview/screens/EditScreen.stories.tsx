import type { Meta, StoryObj } from '@storybook/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { action } from 'storybook/actions';
import type { ExtractionResult } from '../../../../contract';
import { SAMPLE_NOW_MS, SAMPLE_TIME_ZONE } from '../../../../dev/sampleClock';
import { createSampleInterview, type SampleName } from '../../../../dev/sampleData';
import { SAMPLE_RESULTS } from '../../../../dev/sampleInvitations';
import sampleScreenshots from '../../../../dev/sampleScreenshots.json';
import { Dialog } from '../../../components/modals/Dialog';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { DAY_MS } from '../../../domain/timeRange';
import { buildDiscardDialog } from '../../../hooks/useDiscardConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { buildPastStartDialog } from '../dialogs';
import type { FieldName, FormValues } from '../form/formSchema';
import { createEmptyFormValues, getFormValues } from '../form/formValues';
import { useInterviewForm } from '../form/useInterviewForm';
import { EditScreenView, type EditSheetName } from './EditScreen.view';

interface EditStoryProps {
  /** The saved interview that is edited. */
  sampleName?: SampleName;
  valueOverrides?: Partial<FormValues>;
  /** Reviews the sample invitation with these changes. */
  resultOverrides?: Partial<ExtractionResult>;
  hasScreenshot?: boolean;
  isSubmitted?: boolean;
  scrollTarget?: FieldName;
  sheet?: EditSheetName;
  dialog?: 'pastStart' | 'discard';
}

function EditStory({
  sampleName,
  valueOverrides,
  resultOverrides,
  hasScreenshot,
  isSubmitted,
  scrollTarget,
  sheet,
  dialog,
}: EditStoryProps) {
  const { t } = useTranslation();
  const { language } = useLocalePreferences();
  const { formatDateTime } = useFormatter();
  const [openSheet, setOpenSheet] = useState(sheet ?? null);
  const baseValues = sampleName
    ? getFormValues(createSampleInterview(sampleName, language))
    : createEmptyFormValues(SAMPLE_TIME_ZONE, [10, 60]);
  const invitation = resultOverrides && {
    result: { ...SAMPLE_RESULTS[language], ...resultOverrides },
    screenshot: hasScreenshot ? sampleScreenshots[language] : null,
  };
  const form = useInterviewForm({ ...baseValues, ...valueOverrides }, invitation?.result);
  const dialogs = {
    pastStart: buildPastStartDialog(
      t,
      'ended',
      formatDateTime(SAMPLE_NOW_MS - DAY_MS, SAMPLE_TIME_ZONE),
    ),
    discard: buildDiscardDialog(t),
  };

  function submitForm() {
    form.submitForm(async values => action('onSave')(values));
  }

  const prepareStory = useEffectEvent(() => {
    if (isSubmitted) {
      submitForm();
    } else if (scrollTarget) {
      form.scroller.scrollToField(scrollTarget);
    }
  });
  useEffect(() => prepareStory(), []);

  return (
    <>
      <EditScreenView
        form={form}
        isNew={sampleName === undefined}
        invitation={invitation}
        otherInterviews={[createSampleInterview('phone', language)]}
        displayTimeZone={SAMPLE_TIME_ZONE}
        nowMs={SAMPLE_NOW_MS}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        onBack={action('onBack')}
        onSave={submitForm}
      />
      {dialog && <Dialog {...dialogs[dialog]} onClose={action('onClose')} />}
    </>
  );
}

const meta = { title: 'Edit', component: EditStory } satisfies Meta<typeof EditStory>;

export default meta;

type Story = StoryObj<typeof meta>;

export const New: Story = {};
export const OtherZone: Story = { args: { sampleName: 'next' } };
export const RemindersAndNotes: Story = {
  args: {
    sampleName: 'next',
    valueOverrides: { reminderOffsetsMin: [1_440] },
    scrollTarget: 'notes',
  },
};
export const AfterExtraction: Story = { args: { resultOverrides: {} } };
export const SeveralFlags: Story = {
  args: {
    resultOverrides: {
      company: null,
      startLocal: '2027-05-13T16:00',
      alternativeStartsLocal: [],
      confidence: { startLocal: 0.6, passcode: 0.5 },
      flagReasons: { startLocal: 'relative_date', passcode: 'ocr_token' },
    },
  },
};
export const ValidationErrors: Story = {
  args: { isSubmitted: true, valueOverrides: { meetingUrl: 'zoommtg://join' } },
};
export const Conflict: Story = { args: { sampleName: 'conflicting' } };
export const DaylightSavingNotice: Story = {
  args: {
    sampleName: 'next',
    valueOverrides: { startLocal: '2028-03-12T02:30', timeZone: 'America/New_York' },
  },
};
export const StartPicker: Story = { args: { sheet: 'startLocal' } };
export const TimeZonePicker: Story = { args: { sheet: 'timeZone' } };
export const DurationPicker: Story = { args: { sheet: 'durationMin' } };
export const PlatformPicker: Story = { args: { sampleName: 'next', sheet: 'platform' } };
export const InvitationText: Story = { args: { resultOverrides: {}, sheet: 'invitation' } };
export const InvitationScreenshot: Story = {
  args: { resultOverrides: {}, hasScreenshot: true, sheet: 'invitation' },
};
export const PastStartDialog: Story = {
  args: { sampleName: 'passedYesterday', dialog: 'pastStart' },
};
export const DiscardDialog: Story = { args: { sampleName: 'next', dialog: 'discard' } };
