import { splitTerms } from '../../text/patterns';

export const ROUND_ORDINALS = splitTerms(`
  first, second, third, fourth, final, 1st, 2nd, 3rd, 4th, initial, preliminary, L1, L2, L3
`);

export const ROUND_TOPICS = splitTerms(`
  technical, tech, coding, live coding, pair programming, pairing, system design, design, case,
  case study, behavioral, behavioural, competency, competency-based, culture, culture fit, values,
  team fit, hr, recruiter, hiring manager, managerial, leadership, executive, partner, founder,
  client, panel, group, working, practical, screening, intro, introductory, exploratory, discovery,
  demo, oral board, bar raiser, hm, talent, skills, portfolio, callback, team
`);

export const ROUND_NAMES = splitTerms(`
  phone screen, phone screening, telephone screen, virtual onsite, onsite loop, portfolio review,
  superday, super day, assessment centre, assessment center, assessment day, selection day,
  technical deep dive, technical discussion, hr discussion, trial shift, teaching demonstration,
  demo lesson, oral board, audition, campus visit, job talk, pair programming, live coding,
  pairing session, 电话初筛, 无领导小组讨论, 无领导小组面试
`);

export const CHINESE_ROUND_TOPICS = splitTerms(`
  技术, 业务, 专业, 综合, 主管, 经理, 总监, 高管, 总裁, 总经理, 合伙人, 创始人, 部门, 交叉, 人事, 结构化,
  半结构化, 小组, hr, hrbp, ceo, cto, leader
`);

export const CALL_TOPICS = splitTerms(`
  intro, introductory, exploratory, screening, discovery, recruiter, chemistry, founder
`);

export const COMPLETION_TERMS = splitTerms(`
  passed, passing, cleared, clearing, following, after, completed, completing, enjoyed, 通过, 经过,
  完成, 过了
`);
