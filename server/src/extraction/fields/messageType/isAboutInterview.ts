import type { Invitation } from '../../invitation';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { IN_SENTENCE, regex } from '../../text/patterns';

/** Rejections, receipts, advertisements and other messages that schedule no interview. */
const NOT_AN_INVITATION = regex`
  \b(?:not (?:to |be )?(?:mov(?:e|ing) forward|progress(?:ing)?|proceed(?:ing)?)|regret to inform|unsuccessful|not been successful
  |(?:other|another) candidates?|pleased to offer|offer letter|job alert|verification code|webinar|masterclass|register now)\b
  |很遗憾|未能通过|未通过|人才库|验证码|直播课|公开课|训练营|录用通知|入职通知|宣讲会|双选会|招聘会`;

/** `invite you to an interview`, `your interview is`, `面试时间` */
const INVITATION_WORDING = regex`
  (?:\b(?:invit|schedul|confirm|book|arrang)\w*|like to|邀|安排|约)${IN_SENTENCE}{0,60}${INTERVIEW_TERMS}(?!官)
  |${INTERVIEW_TERMS}(?:${IN_SENTENCE}{0,80}\b(?:is|will be|has been) (?:on|at|set|held|scheduled|confirmed|booked)\b
  | (?:date|time|details|invitation|confirmation)|时间|地点|链接|定[于在]|通知|邀请)`;

export function isAboutInterview({ maskedText }: Invitation): boolean {
  return !NOT_AN_INVITATION.test(maskedText) || INVITATION_WORDING.test(maskedText);
}
