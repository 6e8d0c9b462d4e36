import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type Ref } from 'react';
import { useInterviewActions, type InterviewActions } from './useInterviewActions';
import { useSchedule, type Schedule } from './useSchedule';

/** What the view of every tab receives. */
export interface TabProps<Item> {
  schedule: Schedule;
  actions: InterviewActions;
  /** Pressing the active tab scrolls this list to the top. */
  listRef?: Ref<FlashListRef<Item>>;
  onOpenSettings(): void;
}

export function useTabProps<Item>(): TabProps<Item> {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const actions = useInterviewActions();
  const listRef = useRef<FlashListRef<Item>>(null);

  useScrollToTop(listRef);

  return { schedule, actions, listRef, onOpenSettings: () => navigation.navigate('Settings') };
}
