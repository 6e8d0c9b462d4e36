import { extractLines } from '../../../__tests__/extractLines';

describe('the company', () => {
  it.each([
    ['Employer: Pemberton & Vale LLP', 'Pemberton & Vale LLP'],
    ['Thank you for your interest in Ternwell.', 'Ternwell'],
    ['about the Hydrologist position with the Bureau of Reclamation', 'Bureau of Reclamation'],
    ['thanks for asking about the stylist job at salt + honey', 'salt + honey'],
    ['我是和润医药的HR', '和润医药'],
    ['会议主题：棉朵服饰直播运营主管复试', '棉朵服饰'],
    ['【南方航空】请准时参加面试', '南方航空'],
    ['晨曜光電股份有限公司邀請您面試', '晨曜光電股份有限公司'],
  ])('reads %s', (text, expectedCompany) => {
    expect(extractLines(text).company).toBe(expectedCompany);
  });

  it('is the client of an agency', () => {
    const result = extractLines(
      'This is Greg from Lakeshore Staffing. Our client Brannigan & Voss would like to meet you.',
    );

    expect(result.company).toBe('Brannigan & Voss');
  });

  it('is not the job board', () => {
    const result = extractLines('【智联招聘】天津沐森环保工程有限公司约您面试');

    expect(result.company).toBe('天津沐森环保工程有限公司');
  });

  it('is not the meeting vendor or the host', () => {
    const result = extractLines('Dana Okoro is inviting you to a scheduled Zoom meeting.');

    expect(result.company).toBeNull();
  });

  it('is a vendor that hires for itself', () => {
    const result = extractLines('Your interview for the Analyst role at Zoom');

    expect(result.company).toBe('Zoom');
  });

  it("is not the candidate's current employer", () => {
    const result = extractLines('Your six years at Honeywell impressed the team at Ternwell.');

    expect(result.company).toBe('Ternwell');
  });

  it('is not the interviewer', () => {
    const result = extractLines('Your interview with Shawna Kuehl is confirmed.');

    expect(result.company).toBeNull();
  });

  it('is the only proper name when no rule knows its wording', () => {
    const result = extractLines("Hi Sam, here's some reading about Orbisa before we meet.");

    expect(result).toMatchObject({ company: 'Orbisa', flagReasons: { company: 'low_confidence' } });
  });

  it('is not a town', () => {
    const result = extractLines('We are hiring a Welder in Fresno.');

    expect(result.company).toBeNull();
  });

  it.each([
    ['Topic: Ravelin Labs Research Scientist Interview', 'Ravelin Labs', 'Research Scientist'],
    ['通知：金穗粮油质检员面试改期', '金穗粮油', '质检员'],
  ])('is split from the job title in %s', (text, company, position) => {
    expect(extractLines(text)).toMatchObject({ company, position });
  });

  it('may look like a person when it takes a plural verb', () => {
    const result = extractLines('Harlow Grant have confirmed your interview.');

    expect(result.company).toBe('Harlow Grant');
  });
});
