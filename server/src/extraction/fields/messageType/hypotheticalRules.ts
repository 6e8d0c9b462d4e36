import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { HAN, IN_CLAUSE, regex } from '../../text/patterns';
import { LINK_MASK } from '../../text/spans';
import { MEETING_NOUN } from './messagePatterns';
import { CONDITION_TERMS, INTENT_TERMS, MODAL_TERMS, OTHER_SUBJECTS } from './messageTerms';

/** 如 and 若 also occur in names, so alone they count only at the start of a clause. */
const CHINESE_IF = regex`(?<=^|[,。;:(、. 您你但])(?:若|如(?![下期上刚前之电]))`;

/** A condition reaches across semicolons and the dot of `No. 8`. */
const CONDITION_SCOPE = /(?:[^.!?。\n]|(?<=\bno)\.){0,200}/;

const BUTTON_START = regex`(?:^|[|/·\[]|  | or |[${HAN}] (?=取消面试)) ?`;
const BUTTON_END = regex` ?[|/·\]]|  | [${HAN}]|$`;

/** Contexts in which a word for a change does not announce one. */
export const HYPOTHETICAL_RULES: ContextRules = {
  /** `If you need to ‹reschedule›`, `如需‹改期›` */
  afterCondition: {
    before: regex`(?:${CONDITION_TERMS}|${CHINESE_IF})${CONDITION_SCOPE}`,
    weight: WEIGHT.excluded,
  },
  /** `will be ‹cancelled› if you are late` */
  beforeCondition: {
    before: regex`\b(?:will|would|can) be `,
    after: regex`${IN_CLAUSE}{0,30} (?:if|unless|should|only)\b`,
    weight: WEIGHT.excluded,
  },
  /** `You can ‹reschedule›`, `has not been ‹cancelled›`, `不可‹改期›` */
  modalOrNegated: {
    before: regex`
      (?:${MODAL_TERMS}|(?:^|[.?!,] )(?:need |want )?to)
      (?: (?:be|been|being|a|or|for|cancel|reschedule|change|confirm|also)){0,3}(?: |随意|再)?`,
    weight: WEIGHT.excluded,
  },
  /** `Your flight has been ‹cancelled›` */
  otherSubject: {
    before: regex`${OTHER_SUBJECTS}(?:(?!${MEETING_NOUN}| so )${IN_CLAUSE}){0,30}`,
    weight: WEIGHT.excluded,
  },
  /** `Reply X to ‹cancel›` */
  bareVerb: {
    before: regex`(?<!${INTENT_TERMS}(?: \w+ly| go ahead and)? |[${HAN}] ?|interview |^subject: |\[)`,
    after: regex`(?<=\bcancel|\bre-?schedule)(?! request| notice| of\b| ?[到至了])`,
    weight: WEIGHT.excluded,
  },
  /** `‹Reschedule›: https://…` */
  linkTitle: {
    after: regex`
      (?:(?<!ed)(?: (?:or|and|\/|\|) \w+| this \w+| here| link| interview)?
      |[${HAN}]{0,2})[:? ]{0,3}\n?[<(]?${LINK_MASK}`,
    weight: WEIGHT.excluded,
  },
  /** `‹Rescheduling› is not possible`, `‹取消›面试资格`, `‹改约›回2` */
  policy: {
    after: regex` polic| (?:is|will) not\b|[${HAN}]{0,5}资格|订阅|请?(?:回复?|点|致电|联系|提前)`,
    weight: WEIGHT.excluded,
  },
  /** A button or a suggested reply: `Accept | ‹Reschedule›` */
  button: {
    before: regex`${BUTTON_START}(?:can we |[更修]|申请)?`,
    after: regex`
      (?:(?<=cancel|schedule)(?: interview| event| meeting)?\??
      |(?<=取消|改期|改约|改时间)(?:面试|预约)?(?!\][^ \n[]))${BUTTON_END}`,
    weight: WEIGHT.excluded,
  },
};
