import type { Invitation } from '../../invitation';
import type { Candidate } from '../../ranking/rankCandidates';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { findMatches, IN_SENTENCE, regex } from '../../text/patterns';
import { areInOneSentence } from '../../text/spans';

/** A rejection, an offer, or talk about an interview that is over */
const OUTCOME = regex`
  \b(?:not (?:to |be )?(?:mov(?:e|ing) forward|progress(?:ing)?|proceed(?:ing)?)|regret to inform|unsuccessful|not been successful
  |(?:with|to|chosen|selected) (?:other|another) candidates?|pleased to offer|offer letter|how (?:did|was) (?:the|your|ur) interview)\b
  |很遗憾|未能通过|未通过|人才库|录用通知|入职通知|面[试得](?:咋样|怎么样|如何)`;

/** An advertisement or an automatic notice */
const ANNOUNCEMENT = regex`
  \b(?:job alert|verification code|webinar|masterclass|register now)\b|验证码|直播课|公开课|训练营|宣讲会|双选会|招聘会`;

/** `your coding interview`, `interview for` */
const OWN_INTERVIEW = regex`\b(?:your|ur) (?:[\w-]+ ){0,4}${INTERVIEW_TERMS}|\binterview (?:you|for|with|at|on)\b
  |(?:[的来进]|电话|视频|现场)${INTERVIEW_TERMS}(?!官|技巧)`;

/** `invite you to an interview`, `your interview is`, `面试时间` */
const INVITATION_WORDING = regex`
  (?:\b(?:invit|schedul|confirm|book|arrang)\w*|like to|邀|安排|约)${IN_SENTENCE}{0,60}${INTERVIEW_TERMS}(?!官)
  |${INTERVIEW_TERMS}(?:${IN_SENTENCE}{0,80}\b(?:is|will be|has been) (?:on|at|set|held|scheduled|confirmed|booked)\b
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
