import type { Invitation } from '../../invitation';
import type { Candidate } from '../../ranking/rankCandidates';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { findMatches, IN_SENTENCE, regex } from '../../text/patterns';
import { areInOneSentence } from '../../text/spans';
import { ANNOUNCEMENT_TERMS, OUTCOME_TERMS } from './messageTerms';

const OUTCOME = regex`${OUTCOME_TERMS}`;
const ANNOUNCEMENT = regex`${ANNOUNCEMENT_TERMS}`;

/** `your coding interview`, `interview for` */
const OWN_INTERVIEW = regex`
  \b(?:your|ur) (?:[\w-]+ ){0,4}${INTERVIEW_TERMS}|\binterview (?:you|for|with|at|on)\b
  |(?:[的来进]|电话|视频|现场)${INTERVIEW_TERMS}(?!官|技巧)`;

/** `invite you to an interview`, `your interview is`, `面试时间` */
const INVITATION_WORDING = regex`
  (?:\b(?:invit|schedul|confirm|book|arrang)\w*|like to|邀|安排|约)${IN_SENTENCE}{0,60}
  ${INTERVIEW_TERMS}(?!官)
  |${INTERVIEW_TERMS}(?:${IN_SENTENCE}{0,80}\b
  (?:is|will be|has been) (?:on|at|set|held|scheduled|confirmed|booked)\b
  | (?:date|time|details|invitation|confirmation)|时间|地点|链接|定[于在]|通知|邀请)`;

export function isAboutInterview(
  { maskedText }: Invitation,
  start: Candidate | undefined,
): boolean {
  const isAnnouncement =
    findMatches(ANNOUNCEMENT, maskedText).some(
      ({ span }) =>
        !start ||
        span.startIndex < start.span.startIndex ||
        areInOneSentence(maskedText, span, start.span),
    ) && !OWN_INTERVIEW.test(maskedText);
  return !(isAnnouncement || OUTCOME.test(maskedText)) || INVITATION_WORDING.test(maskedText);
}
