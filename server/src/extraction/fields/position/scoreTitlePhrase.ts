import type { SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName } from '../../phrases/areSameName';
import {
  endsWithActivity,
  isEnglishWord,
  startsWithOrdinaryWord,
} from '../../phrases/dictionaries';
import type { Phrase } from '../../phrases/findPhrases';
import { getContextWeights, WEIGHT } from '../../ranking/contextRules';
import type { Candidate } from '../../ranking/rankCandidates';
import { getLineAt, type Line } from '../../segmentation/lines';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { casedRegex, HAN, HAN_CHARACTER, isPrecededBy, regex } from '../../text/patterns';
import { ROUND_MASK, sliceSpan } from '../../text/spans';
import { getNameForm, isOrganizationForm, type NameForm } from '../company/nameForms';
import { CHINESE_TITLE_PREFIXES, GENERIC_TITLES } from './chineseTitleTerms';
import { RECRUITING_TITLE_WORDS } from './englishTitleTerms';
import { endsWithAgentNoun, hasInnerTitleHead, isJobTitle } from './jobTitles';
import { STAFF_TITLE_RULES, TITLE_RULES, VACANCY_RULES } from './positionRules';
import { getTitleSpan } from './titleSpans';

/** `Junior QS`, `技术美术` */
const TITLE_START = regex`
  ^(?:junior|senior|[js]r\.?|trainee|chief|principal|apprentice) \w
  |^${CHINESE_TITLE_PREFIXES}[${HAN}]{2,6}$(?<!部门?|团队|组)`;

/** `‹View› job`: a title without a head word needs an article before it. */
const NO_DETERMINER = casedRegex`
  (?:^|[.!?|] )(?=[A-Za-z]+ [a-z])|(?<!\b(?:the|our|an?|for|as|of)) (?=[a-z])| (?=equal)`;

/** As opposed to a sender's headline, `Recruiter | Acme` */
const INTERVIEW_SUBJECT = regex`${INTERVIEW_TERMS}|${ROUND_MASK}|:`;

/** `Originator`: the ending of an unlisted head word */
const TITLE_HEAD_ENDING = /(?:[eo]r|ist|ant|man)$/;
const RECRUITING_TITLE = regex`${RECRUITING_TITLE_WORDS}`;

/** `王经理`, `李工`, `张老师`, `manager`: a way to refer to a person. */
const FORM_OF_ADDRESS = regex`
  ^(?:manager|director|supervisor|president|c[efot]o|vp)$
  |^[${HAN}]?(?:经理|主管|总监|主任|老师|医生|教授|律师|顾问|助理|师傅|科员|负责人|合伙人
  |[院校园队部科]长)$
  |^[^电焊钳普技木瓦车铣护美社漆]工$`;

function isInterviewSubject(text: string, { kind, span }: Line): boolean {
  return kind === 'subject' && INTERVIEW_SUBJECT.test(sliceSpan(text, span));
}

/** `Yard Marshal`, `古籍修复`: several ordinary words that name no person and no organization */
function isDescriptive(title: string, form: NameForm): boolean {
  const titleWords = title.split(' ');
  const isOrdinary = HAN_CHARACTER.test(title)
    ? title.length >= 4 && (startsWithOrdinaryWord(title) || endsWithActivity(title))
    : titleWords.length > 1 &&
      /^[A-Z]/.test(title) &&
      titleWords.every(
        (word, index) => isEnglishWord(word) || (index > 0 && TITLE_HEAD_ENDING.test(word)),
      );
  return isOrdinary && ['brand', 'unknown', 'ordinary'].includes(form);
}

/** A phrase without a known head word counts only where a job title is expected. */
function getUnlistedTitleWeights(text: string, span: SourceSpan, title: string, line: Line) {
  const vacancyWeights = isPrecededBy(text, span.startIndex, NO_DETERMINER)
    ? []
    : getContextWeights(text, span, VACANCY_RULES);
  const titleContextWeights = [
    ...getContextWeights(text, span, TITLE_RULES),
    ...(line.kind === 'subject' ? [WEIGHT.medium] : []),
  ];
  if (vacancyWeights.length + titleContextWeights.length === 0) {
    return [];
  }
  const form = getNameForm(title);
  return [
    ...vacancyWeights,
    ...(isDescriptive(title, form) ? titleContextWeights : []),
    (vacancyWeights.length === 0 || !TITLE_HEAD_ENDING.test(title)) && WEIGHT.doubtful,
    form === 'prose' && WEIGHT.doubtful,
    (isOrganizationForm(form) || form === 'generic' || form === 'vendor' || form === 'location') &&
      WEIGHT.unlikely,
  ];
}

function getListedTitleWeights(text: string, span: SourceSpan, title: string, line: Line) {
  const { kind } = line;
  const vacancyWeights = getContextWeights(text, span, VACANCY_RULES);
  const isInSubject = isInterviewSubject(text, line);
  const staffWeights = [
    ...getContextWeights(text, span, STAFF_TITLE_RULES),
    RECRUITING_TITLE.test(title) && WEIGHT.unlikely,
    kind !== 'subject' && kind !== 'body' && WEIGHT.improbable,
  ];
  return [
    ...vacancyWeights,
    ...getContextWeights(text, span, TITLE_RULES),
    kind === 'subject' && (isInSubject ? WEIGHT.good : WEIGHT.medium),
    ...(vacancyWeights.length > 0 || isInSubject ? [] : staffWeights),
    kind === 'footer' && WEIGHT.unlikely,
    GENERIC_TITLES.includes(title) && WEIGHT.unlikely,
    vacancyWeights.length === 0 && FORM_OF_ADDRESS.test(title) && WEIGHT.improbable,
  ];
}

export function scoreTitlePhrase(
  invitation: Invitation,
  text: string,
  phrase: Phrase,
  companyName: string,
): Candidate {
  const span = getTitleSpan(text, phrase, companyName);
  const title = sliceSpan(text, span);
  // The context of "应聘‹青梧科技后端工程师›岗位" lies around the whole phrase.
  const contextSpan = { ...span, startIndex: Math.min(span.startIndex, phrase.span.startIndex) };
  const hasHead = isJobTitle(phrase.text) || isJobTitle(title);
  const isTitleLike =
    hasHead ||
    ((hasInnerTitleHead(title) || endsWithAgentNoun(title) || TITLE_START.test(title)) &&
      getNameForm(title) !== 'legal');
  const line = getLineAt(invitation.lines, span.startIndex);
  const weights = isTitleLike
    ? [
        ...getListedTitleWeights(text, contextSpan, title, line),
        phrase.isLowercase ? WEIGHT.slight : WEIGHT.weak,
        !hasHead && WEIGHT.doubtful,
      ]
    : [
        ...getUnlistedTitleWeights(text, contextSpan, title, line),
        phrase.isLowercase && WEIGHT.doubtful,
      ];
  return createTextCandidate(
    invitation,
    span,
    title === companyName || (!hasHead && areSameName(title, companyName)) ? [] : weights,
  );
}
