import type { Meta, StoryObj } from '@storybook/react';
import type { ComponentProps } from 'react';
import { action } from 'storybook/actions';
import type { ExtractionResult } from '../../../../contract';
import { SAMPLE_NOW_MS, SAMPLE_TIME_ZONE } from '../../../../dev/sampleClock';
import { createSampleInterview } from '../../../../dev/sampleData';
import { SAMPLE_RESULTS } from '../../../../dev/sampleInvitations';
import sampleScreenshots from '../../../../dev/sampleScreenshots.json';
import { useLocalePreferences } from '../../../contexts/LocaleContext';
import { MatchSheet } from '../components/MatchSheet';
import { matchInterviews } from '../matchInterviews';
import { ImportScreenView } from './ImportScreen.view';

interface ImportStoryProps extends Partial<ComponentProps<typeof ImportScreenView>> {
  hasScreenshot?: boolean;
  /** Opens the match sheet for the sample invitation with these changes. */
  resultOverrides?: Partial<ExtractionResult>;
  hasSecondRound?: boolean;
}

function ImportStory({
  hasScreenshot,
  resultOverrides,
  hasSecondRound,
  ...viewProps
}: ImportStoryProps) {
  const { language } = useLocalePreferences();
  const result = { ...SAMPLE_RESULTS[language], round: null, ...resultOverrides };
  const savedInterview = createSampleInterview('conflicting', language);
  const secondRound = {
    ...createSampleInterview('onsite', language),
    company: savedInterview.company,
  };
  const interviews = hasSecondRound ? [savedInterview, secondRound] : [savedInterview];

  return (
    <>
      <ImportScreenView
        input={{
          text: result.sourceText,
          screenshot: hasScreenshot ? sampleScreenshots[language] : null,
        }}
        isOnline
        isExtracting={false}
        failure={null}
        pickFailure={null}
        onChangeInput={action('onChangeInput')}
        onPaste={action('onPaste')}
        onPickScreenshot={action('onPickScreenshot')}
        onOpenSettings={action('onOpenSettings')}
        onExtract={action('onExtract')}
        onCancel={action('onCancel')}
        onEnterManually={action('onEnterManually')}
        onBack={action('onBack')}
        {...viewProps}
      />
      <MatchSheet
        isOpen={resultOverrides !== undefined}
        matches={matchInterviews(result, interviews, SAMPLE_NOW_MS)}
        displayTimeZone={SAMPLE_TIME_ZONE}
        onAdd={action('onAdd')}
        onUpdate={action('onUpdate')}
        onOpen={action('onOpen')}
        onMarkCancelled={action('onMarkCancelled')}
        onClose={action('onClose')}
      />
    </>
  );
}

const meta = { title: 'Import', component: ImportStory } satisfies Meta<typeof ImportStory>;

export default meta;

type Story = StoryObj<typeof meta>;

const RESCHEDULE: Partial<ExtractionResult> = {
  messageType: 'reschedule',
  startLocal: '2027-05-14T15:30',
  meetingId: '301 552 870 114',
};

export const Empty: Story = { args: { input: { text: '', screenshot: null } } };
export const Text: Story = {};
export const OverTheLimit: Story = {
  args: { input: { text: `${SAMPLE_RESULTS.en.sourceText}\n\n`.repeat(35), screenshot: null } },
};
export const NextRound: Story = { args: { ...Empty.args, previousRoundCompany: 'Fernway' } };
export const ScreenshotChosen: Story = { args: { hasScreenshot: true } };
export const LongScreenshot: Story = {
  args: { input: { text: '', screenshot: sampleScreenshots.long } },
};
export const ExtractingText: Story = { args: { isExtracting: true } };
export const ExtractingScreenshot: Story = { args: { isExtracting: true, hasScreenshot: true } };
export const Offline: Story = { args: { isOnline: false } };
export const FailureOffline: Story = { args: { isOnline: false, failure: 'offline' } };
export const FailureUnreachable: Story = { args: { failure: 'unreachable' } };
export const FailureTimeout: Story = { args: { failure: 'timeout' } };
export const FailureServerBusy: Story = { args: { failure: 'server_busy' } };
export const FailureServerError: Story = { args: { failure: 'server_error' } };
export const FailureTooLarge: Story = { args: { failure: 'too_large', hasScreenshot: true } };
export const FailureUnreadableImage: Story = {
  args: { failure: 'unreadable_image', hasScreenshot: true },
};
export const NothingFound: Story = { args: { failure: 'nothing_found' } };
export const PhotoPermissionDenied: Story = {
  args: { ...Empty.args, pickFailure: 'permission_denied' },
};
export const MatchReschedule: Story = { args: { resultOverrides: RESCHEDULE } };
export const MatchNewRound: Story = {
  args: { resultOverrides: { startLocal: '2027-05-20T11:00' } },
};
export const MatchDuplicate: Story = { args: { resultOverrides: {} } };
export const MatchCancellation: Story = {
  args: { resultOverrides: { messageType: 'cancellation' } },
};
export const MatchSeveral: Story = { args: { resultOverrides: RESCHEDULE, hasSecondRound: true } };
