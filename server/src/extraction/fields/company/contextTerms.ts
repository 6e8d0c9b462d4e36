import { splitTerms } from '../../text/patterns';

/** Besides a greeting, what comes before a person's name. */
export const PERSON_INTRODUCTIONS = splitTerms(`
  mx, miss, prof, professor, ask for, my name is, your recruiter, 尊敬的, 亲爱的
`);

/** What comes before `at` and the candidate's own employer. */
export const CAREER_TERMS = splitTerms(`
  year, years, yrs, experience, background, time, built, worked, notice, currently, previously,
  your work, current role, current job, current position
`);

export const FORMER_EMPLOYER_LABELS = splitTerms(`
  current employer, current company, previous employer, previous company, former employer, formerly,
  ex, 前公司, 目前在, 之前在, 曾在, 毕业于, 就读于
`);

/** What comes before the name of a tool or a mail gateway. */
export const TOOL_CREDITS = splitTerms(`
  powered by, sent by, delivered by, provided by, outside, outside of, outside the, outside of the,
  via, through, sent from, sent from my, scheduled with, 技术支持:
`);
