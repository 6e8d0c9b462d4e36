import { WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { HAN, IN_CLAUSE, IN_SENTENCE, regex } from '../../text/patterns';
import { LINK_MASK, TIME_MASKS } from '../../text/spans';

const MEETING_NOUN = regex`${INTERVIEW_TERMS}|\b(?:meeting|call|appointment|event|invitation|invite|session|slot|booking|time|date|schedule)\b`;

/** `has been cancelled`, `we have to call off`, `面试取消` */
export const CANCELLATION = regex`
  \bcancel(?:l?ed|l?ing|l?ation)?\b|\bcall(?:ed|ing)? (?:it |this |that )?off\b
  |(?:\bnot|n't|\bwont|no longer)(?: be)? (?:go(?:ing)? ahead|tak(?:e|ing) place|happening|proceed(?:ing)? with (?:the|your) ${INTERVIEW_TERMS})
  |${INTERVIEW_TERMS}${IN_CLAUSE}{0,50}\b(?:is off|withdrawn|no longer (?:needed|required))\b|\bwithdraw(?:ing)? (?:the|our|your) (?:invitation|interview)
  |取消|撤销|不再(?:进行|安排|举行)|不(?:进行|安排|举行|面)了|终止|中止`;

/** `the role has been filled`, `不用过来了`: a cancellation when no other time is offered. */
export const IMPLIED_CANCELLATION = regex`
  \b(?:on hold|hiring freeze|frozen|been filled|filled the|no need to (?:come|attend|join)|(?:don'?t|do not) (?:need to )?(?:come|attend))\b
  |(?:不用|不必|无需|先别|别|唔使)再?(?:过来|来|跑|到场|参加|上嚟|嚟)(?:[了啦]|面试)|暂停|冻结|招满|招到人|不招了`;

/** `has been rescheduled`, `New time:`, `改到`, `时间变更` */
export const RESCHEDULING = regex`
  \b(?:re-?schedul(?:e|ed|ing)|postpon(?:e|ed|ing)|preponed|re-?arranged?|re-?booked)\b
  |\b(?:mov(?:e|ed|ing)|push(?:ed|ing)?|shift(?:ed|ing)?|bump(?:ed)?|chang(?:e|ed|ing)|switch(?:ed|ing)?|swap(?:ped)?)\b
  (?! (?:you |your application )?(?:forward|ahead|on)\b)(?=${IN_CLAUSE}{0,70}\b(?:to|from|until) (?:the )?[${TIME_MASKS}])
  |\b(?:move|push|shift|change) (?:your|our|the|ur|[${TIME_MASKS}]+'?s) (?:\S+ ){0,4}${MEETING_NOUN}
  |\b(?:bring|brought)\b${IN_CLAUSE}{0,50} forward\b|\bpush(?:ed)? (?:\w+ ){0,2}back\b
  |${MEETING_NOUN}${IN_CLAUSE}{0,50}\b(?:has|have|was|is|been) (?:changed|moved|updated|revised|amended)\b
  |\b(?:new|revised|updated|previous|original|former) (?:interview |start )?(?:time|date|slot|schedule)\b|\bupdated invit\w+|^(?:status: )?updated\b
  |\b(?:time|date|schedule) changed?\b|\bchange (?:of|in|to) (?:your |the )?(?:interview|time|date|schedule|plans?)\b|\boriginally\b
  |改期|改约|改时间|延期|顺延|推迟|延后|另约|重新(?:安排|约)|原[定订]|原(?:面试)?时间|新的?(?:面试)?时间|往后[挪推延]|换个时间
  |(?:[改挪换推调延移]|调整|变更|提前|更新)[到至为成在]了?(?=[ :]{0,2}[${TIME_MASKS}])|改(?=[${TIME_MASKS}])
  |(?:时间|日程|会议|面试|安排)(?:已经?|有所?|需要?|[作做]了)?被?(?:变更|调整|更改|修改|更新|变动|变化|有变)
  |(?:修改|更新|调整|更改)了.{0,2}(?:日程|会议|面试|时间)|\b(?:changed|updated|moved) (?:the|your|this) (?:\w+ )?(?:event|interview|meeting|time)\b`;

/** `I'll call you Thursday instead`: a reschedule when the sender apologizes for it. */
export const IMPLIED_RESCHEDULING = regex`
  \b(?:sorry|apolog\w+|unfortunately|afraid)\b[^\n]{0,200}[${TIME_MASKS}]${IN_CLAUSE}{0,20} instead\b`;

/** `I'll write with new dates`, `具体时间另行通知` */
export const NEW_TIME_PENDING = regex`
  (?:\bwill|'ll|\bplease|\bonce)\b${IN_SENTENCE}{0,60}\b(?:(?:new|another|alternative|fresh|revised|updated) (?:dates?|times?|slots?|day|availability)\b(?!:| is)|(?=re-?(?:schedule|arrange|book)\b))
  |\bnew (?:date|time)(?: and time)? (?:will|to follow|(?:is )?(?:tb[acd]|to be))|until further notice
  |(?:时间|日期)${IN_SENTENCE}{0,10}(?:另行|待定|未定|再定|再通知|再告|再约|再联系)|择期|另约|改天再|再另?约`;

/** 如 and 若 also occur in names, so alone they count only at the start of a clause. */
const CHINESE_IF = regex`如[需果有因遇您你不无未要须]|倘|假如|(?<=^|[,。;:(、. 您你但])(?:若|如(?![下期上刚前之电]))`;

const INTENT = regex`
  \b(?:(?:needs?|have|has|had|having|got|going|decided|forced|like|sorry|asked|ok|okay|possible) to|must|gotta|will|(?:can|could|shall) we|let'?s)|'ll`;

/** Wording that offers a change instead of announcing one. */
export const HYPOTHETICAL_RULES: ContextRules = {
  /** `If you need to ‹reschedule›`, `如需‹改期›` */
  conditional: {
    before: regex`
      (?:\b(?:if|should you|in case|unless|otherwise|or we|failure|failing|cannot be|reserves? the right|late arrivals?|no-shows?)\b|${CHINESE_IF}|否则|逾期|逾时|超时|过期|迟到|视为|未按|一经|违者|作弊|的话)(?:${IN_SENTENCE}|(?<=\bno|\be\.g|\be)\.){0,200}`,
    weight: WEIGHT.excluded,
  },
  /** `You can ‹reschedule›`, `has not been ‹cancelled›`, `不可‹改期›` */
  modalOrNegated: {
    before: regex`
      (?:\b(?:you (?:can|may)|may be|might|cannot|can't|unable to|not|no|never|free to|(?:link|here|below|reply \w+|text \w+|\d) to|suggest|propose|request|choose|pick|find|had|due to)|n't|(?:^|[.?!,] )(?:need |want )?to)
      (?: (?:be|been|being|a|or|for|cancel|reschedule|change|confirm|also)){0,3} 
      |(?:不可|不能|不得|不予|不接受|无法|不是|没有?|不会|并未|可以?|申请|请勿|不要|不|自动|有权)(?:随意|再)?`,
    weight: WEIGHT.excluded,
  },
  /** `Reply X to ‹cancel›`: the bare verb states a fact only after `we have to` and the like. */
  bareVerb: {
    before: regex`(?<!${INTENT}(?: \w+ly| go ahead and)? |[${HAN}] ?|interview |^subject: |\[)`,
    after: regex`(?<=\bcancel|\bre-?schedule)(?! request| notice| of\b)`,
    weight: WEIGHT.excluded,
  },
  /** `‹Reschedule›: https://…`, `‹Cancellation› policy`, `‹取消›资格`, `‹改约›回2` */
  action: {
    after: regex`
      (?<!ed)(?: (?:or|and|\/|\|) \w+| this \w+| here| link| interview)?[:? ]{0,3}\n?[<(]?${LINK_MASK}|(?<!ed) ?(?:or |[/|·] ?)(?:cancel|reschedul)| polic
      |[${HAN}]{0,5}资格|订阅|请?(?:回复?|点|致电|联系|提前)|[${HAN}]{0,2}[: ]{0,2}${LINK_MASK}`,
    weight: WEIGHT.excluded,
  },
  /** A button or a suggested reply: `Accept | ‹Reschedule›` */
  button: {
    before: regex`(?:^|[|/·\[]|  | or ) ?(?:can we |[更修]|申请)?`,
    after: regex`(?:(?<=cancel|schedule)(?: interview| event| meeting)?\??|(?<=取消|改期|改约|改时间)(?:面试|预约)?(?!\][^ \n[]))(?: ?[|/·\]]|  | [${HAN}]|$)`,
    weight: WEIGHT.excluded,
  },
};
