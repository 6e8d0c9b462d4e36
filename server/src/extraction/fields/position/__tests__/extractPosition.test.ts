import { extractLines } from '../../../__tests__/extractLines';

describe('the position', () => {
  it.each([
    ['Job Requisition: R0000418827 Senior Inventory Analyst', 'Senior Inventory Analyst'],
    ['职位 储备店长 6-8K·13薪', '储备店长'],
    ['for the role of Associate, Transaction Surveillance.', 'Associate, Transaction Surveillance'],
    ['is the line cook position still open?', 'line cook'],
    ['Thanks for applying for the Fleet Wrangler role.', 'Fleet Wrangler'],
    ['您应聘的古籍修复职位已通过筛选', '古籍修复'],
    ['想约你面试 Java 开发工程师', 'Java 开发工程师'],
    ['【联影医疗】面试通知：软件工程师（影像方向），本周五下午两点', '软件工程师（影像方向）'],
    ['Subject: Interview - Kiln Setter - Ternwell', 'Kiln Setter'],
    ['希望与您交流光学工程师岗位', '光学工程师'],
    ['Interview for the Order to Cash Analyst role', 'Order to Cash Analyst'],
    ['邀请您参加薪酬与绩效专员岗位面试', '薪酬与绩效专员'],
  ])('reads %s', (text, expectedPosition) => {
    expect(extractLines(text).position).toBe(expectedPosition);
  });

  it("is not the interviewer's title", () => {
    const result = extractLines('You will meet with Noor Haddington, Head of Design.');

    expect(result.position).toBeNull();
  });

  it("is not the sender's title", () => {
    const result = extractLines(
      'Hi Sam,',
      'See you soon.',
      'Kind regards,',
      'Dana',
      'Office Manager',
    );

    expect(result.position).toBeNull();
  });

  it('is flagged when it may start with the missing company', () => {
    const result = extractLines('Subject: Plinth Engineering Manager interview');

    expect(result.flagReasons.position).toBe('low_confidence');
  });
});
