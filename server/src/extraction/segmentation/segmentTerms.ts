import { splitTerms } from '../text/patterns';

/** Words that name the interview itself. */
export const INTERVIEW_TERMS = splitTerms(`
  interview, interviews, interveiw, intervew, interviewing, screen, screening, round, onsite,
  assessment centre, assessment center, assessment day, selection day, audition, trial shift, trial,
  superday, oral board, chat, conversation, discussion, 面试, 面谈, 面议, 初试, 复试, 终试, 初面,
  复面, 终面, 一面, 二面, 三面, 四面, 群面, 加面, 试讲, 试课, 试镜, 见工, 甄试, 口试, 约面, 面聊,
  技术面, 业务面, 主管面, hr面, 交叉面, 电面, 面一下
`);

export const GREETINGS = splitTerms(`
  hi, hey, hiya, hello, dear, good, morning, afternoon, greetings, congratulations, kia ora, hej, hallo,
  hola, bonjour, namaste, salam, mr, mrs, ms, dr
`);

export const SIGN_OFFS = splitTerms(`
  best, best regards, kind regards, warm regards, warmest regards, regards, rgds, best wishes,
  with best wishes, all the best, sincerely, yours sincerely, sincerely yours, yours faithfully,
  yours truly, respectfully, very respectfully, v/r, cheers, thanks, many thanks, thank you,
  thanks again, warmly, cordially, talk soon, speak soon, take care, thanks & regards,
  thanks and regards, with regards, with kind regards, ngā mihi, br,
  此致, 祝好, 顺颂, 敬祝, 顺祝商祺, 顺颂商祺, 顺颂时祺, 祝面试顺利, 特此通知
`);

export const FOOTER_TERMS = splitTerms(`
  ©, copyright, all rights reserved, unsubscribe, powered by, sent from, sent via, scheduled with,
  intended recipient, intended for, intended only, confidentiality notice, disclaimer,
  privacy policy, privacy notice, registered office, registered in, equal opportunity, 版权所有,
  退订, 免责声明, 郑重声明, 保密声明, 注册地址, 请勿直接回复, 发自我的, 保密提示, 本邮件及
`);

/** Headings under which job boards advertise other vacancies. */
export const ADVERTISEMENT_HEADINGS = splitTerms(`
  similar jobs, recommended jobs, jobs you may, you may also like, you might also like, more jobs,
  other jobs, 其他职位, 相似职位, 为你推荐, 为您推荐, 猜你喜欢, 热招职位, 可能感兴趣, 匹配的职位
`);

/** Words that occur before a proposed time and never in the name of a sender. */
export const SCHEDULING_WORDS = splitTerms(`
  at, on, for, to, is, by, from, or, about, say, do, it, ok, okay, yes, sure, then, see, time, date,
  when, start, starts, end, ends, slot, option, how, can, maybe, actually, sorry, confirmed, 时间,
  日期, 开始, 结束, 改, 定, 约, 就, 那, 在, 到, 是, 请, 或, 场, 好的, 可以
`);
