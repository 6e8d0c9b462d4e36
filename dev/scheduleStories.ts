import { action } from 'storybook/actions';
import { useLocalePreferences } from '../src/contexts/LocaleContext';
import type { Interview } from '../src/domain/interview';
import type { Language } from '../src/domain/language';
import type { Schedule } from '../src/features/schedule/hooks/useSchedule';
import type { TabProps } from '../src/features/schedule/hooks/useTabProps';
import { buildScheduleEntries } from '../src/features/schedule/lists/scheduleEntries';
import { SAMPLE_NOW_MS, SAMPLE_TIME_ZONE } from './sampleClock';
import { createSampleInterview, createSampleInterviews, type SampleName } from './sampleData';

const LONG_NAMES: Record<Language, Partial<Interview>> = {
  en: {
    company:
      'Hollingsworth, Abernathy & Featherstonehaugh International Management Consulting Partners (EMEA) Ltd',
    position: 'Senior Staff Software Engineer, Developer Productivity and Release Infrastructure',
    platform: 'tencent_meeting',
  },
  zh: {
    company: '临江远岸国际供应链管理与智能物流科技（上海）股份有限公司华东区域研发中心',
    position: '高级前端开发工程师（数据可视化与低代码平台方向，2027 届校园招聘）',
    platform: 'tencent_meeting',
  },
};

const LOGGED_ACTIONS = {
  copyText: action('copyText'),
  copyMeetingId: action('copyMeetingId'),
  openLink: action('openLink'),
  openMap: action('openMap'),
  openDetail: action('openDetail'),
  editInterview: action('editInterview'),
  deleteInterview: action('deleteInterview'),
};

export interface TabStoryArgs extends Partial<Schedule> {
  /** In start order. Defaults to every sample. */
  sampleNames?: SampleName[];
  hasLongNames?: boolean;
}

export function useTabStoryProps({
  sampleNames,
  hasLongNames,
  ...scheduleOverrides
}: TabStoryArgs): Omit<TabProps<unknown>, 'listRef'> {
  const { language } = useLocalePreferences();
  const { displayTimeZone = SAMPLE_TIME_ZONE } = scheduleOverrides;
  const samples =
    sampleNames?.map(name => createSampleInterview(name, language)) ??
    createSampleInterviews(language);
  const interviews = hasLongNames
    ? samples.map(sample => ({ ...sample, ...LONG_NAMES[language] }))
    : samples;

  return {
    schedule: {
      loadStatus: 'success',
      entries: buildScheduleEntries(interviews, displayTimeZone),
      invalidRecordCount: 0,
      displayTimeZone,
      nowMs: SAMPLE_NOW_MS,
      retryLoad: action('retryLoad'),
      ...scheduleOverrides,
    },
    actions: LOGGED_ACTIONS,
    onOpenSettings: action('onOpenSettings'),
  };
}
