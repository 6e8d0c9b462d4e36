import type { Invitation } from '../../invitation';
import type { Phrase, PhraseIndex } from '../../phrases/findPhrases';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { GREETINGS } from '../../segmentation/segmentTerms';
import { createLabelPattern } from '../../text/labels';
import { PERSON_LABELS, RECIPIENT_LABELS } from '../../text/labelTerms';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { BOUNDARY_MASK, CLOCK_MASK, TIME_MASKS } from '../../text/spans';
import { ENGLISH_TITLE_HEAD } from '../position/jobTitles';
import { DEPARTMENT } from './companySpans';
import { PERSON_INTRODUCTIONS } from './contextTerms';
import { getNameForm, isOrganizationForm } from './nameForms';

/** Evidence that a name without an organization word belongs to a person. */
const PERSON_RULES: ContextRules = {
  /** `Dear ‹Dana Lee›`, `Dr. ‹Lee›` */
  afterGreeting: {
    before: regex`${[...GREETINGS, ...PERSON_INTRODUCTIONS]}[.,]? ?`,
    weight: WEIGHT.improbable,
  },
  /** `Interviewer: ‹Dana Lee›` */
  labeled: {
    before: createLabelPattern([...PERSON_LABELS, ...RECIPIENT_LABELS]),
    after: regex`(?! ?(?:${DEPARTMENT}|interviews))`,
    weight: WEIGHT.improbable,
  },
  /** `with ‹Dana Lee›, our Head of Design` */
  beforeTitle: {
    after: regex`, (?:our|the|who|one of)\b| ?(?:同学|先生|女士|小姐|老师)|,? ?[你您]好`,
    weight: WEIGHT.improbable,
  },
  /** `‹Dana Lee› is inviting you`, `‹费晓鸥› 邀请您参加腾讯会议` */
  meetingHost: {
    after: regex`
      [ ](?:is inviting|invite[sd]) you to an? ${IN_SENTENCE}{0,30}(?:meeting|${BOUNDARY_MASK})
      | ?邀请?[你您](?:参加|加入)${IN_CLAUSE}{0,12}(?:会议|${BOUNDARY_MASK})| sent the following`,
    weight: WEIGHT.improbable,
  },
  /** `[17:21] ‹Dana›:` as the sender of a chat message */
  chatSender: { before: regex`[${TIME_MASKS}](?:\]| -) `, after: /:/, weight: WEIGHT.doubtful },
  /** `‹Dana›,` alone on a line */
  salutation: { before: regex`^`, after: regex`,$`, weight: WEIGHT.improbable },
  /** `This is ‹Dana› from Acme` */
  selfIntroduction: {
    before: regex`\b(?:this is|it'?s|i'?m|i am) `,
    after: regex`,| (?:from|at|with|w\/) `,
    weight: WEIGHT.improbable,
  },
  /** `‹Dana Lee›⏎Recruiter at Acme`, `‹Dana Lee›  9:14 AM` */
  profileName: {
    before: regex`^`,
    after: regex`\n[\w &-]{0,30}(?:${ENGLISH_TITLE_HEAD}|founder) (?:at|@|\|) | {1,3}${CLOCK_MASK}+$`,
    weight: WEIGHT.unlikely,
  },
  /** `From: ‹Lee›, Dana <dana@acme.com>` */
  surnameFirst: { before: /: "?/, after: /, [A-Z][a-z]+"? </, weight: WEIGHT.improbable },
  /** `Guests⏎‹Dana Lee›` */
  guestList: {
    before: regex`^(?:guests|attendees|invitees|participants):?\n(?:[^\n]{1,60}\n){0,3}`,
    weight: WEIGHT.unlikely,
  },
  /** `Best regards,⏎‹Dana Lee›` */
  afterSignOff: {
    before: regex`(?:regards|best|sincerely|thanks|cheers|wishes|warmly|thank you),?\n{1,2}`,
    after: regex`(?:$|,| \|)`,
    weight: WEIGHT.unlikely,
  },
};

const LONG_CHINESE_NAME = regex`[${HAN}]{4}`;

/** `Dana Lee` with `dana.lee@acme.com` */
function hasOwnMailbox({ emailLinks }: Invitation, { text }: Phrase): boolean {
  const mailbox = `mailto:${text.toLowerCase().replace(' ', '.')}`;
  return text.includes(' ') && emailLinks.some(({ url }) => url.toLowerCase().startsWith(mailbox));
}

export interface PersonIndex {
  /** Returns the evidence, from anywhere in the text, that `name` starts with a person's name. */
  getWeights(name: string): number[];
}

function canNamePerson(name: string): boolean {
  return (
    !isOrganizationForm(getNameForm(name)) &&
    !DEPARTMENT.test(name) &&
    !LONG_CHINESE_NAME.test(name)
  );
}

function getFirstWord(name: string): string {
  return name.split(/ |'s/, 1)[0];
}

export function createPersonIndex(
  invitation: Invitation,
  { text, phrases }: PhraseIndex,
): PersonIndex {
  const weightsByFirstWord = new Map<string, number[]>();
  for (const phrase of phrases.filter(({ isLowercase }) => !isLowercase)) {
    const weights = hasOwnMailbox(invitation, phrase)
      ? [WEIGHT.improbable]
      : getContextWeights(text, phrase.span, PERSON_RULES);
    if (weights.length > 0 && canNamePerson(phrase.text)) {
      weightsByFirstWord.set(getFirstWord(phrase.text), weights);
    }
  }
  // A partnership such as "Wojcik & Dunleavy" starts with a person's name too.
  return {
    getWeights: name => (!name.includes('&') && weightsByFirstWord.get(getFirstWord(name))) || [],
  };
}
