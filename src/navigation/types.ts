import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExtractionResult } from '../../contract';
import type { Screenshot } from '../services/ScreenshotPicker';

export interface ExtractedInvitation {
  result: ExtractionResult;
  screenshot: Screenshot | null;
}

/** What is known about a new interview before any invitation is read. */
export interface NewInterviewParams {
  /** The day, as `YYYY-MM-DD`, on which the date picker opens. */
  initialDate?: string;
  /** The earlier round whose company and position fill in when the invitation lacks them. */
  previousRoundId?: string;
}

export interface EditParams extends NewInterviewParams {
  /** Absent for a new interview. */
  interviewId?: string;
  invitation?: ExtractedInvitation;
  /** Text from Import that was not extracted; it goes into Notes. */
  pastedText?: string;
}

export type TabParamList = {
  Upcoming: undefined;
  Calendar: undefined;
  History: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Import: NewInterviewParams | undefined;
  Edit: EditParams | undefined;
  Detail: { interviewId: string };
  Settings: undefined;
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
