import { extractLines } from '../../../__tests__/extractLines';

describe('the message type', () => {
  it.each([
    ['Your interview has been rescheduled to March 12 at 2pm.', 'reschedule'],
    ['周四的面试取消，改为周五下午2点', 'reschedule'],
    ['Your interview on March 12 at 2pm will not be going ahead.', 'cancellation'],
    ['岗位已经招到人了，明天下午三点不用过来了', 'cancellation'],
    ['Interview on March 12 at 2pm. If you need to cancel, call us.', 'invitation'],
    ['Interview on March 12 at 2pm. Reply R to reschedule.', 'invitation'],
    ['3月12日14:00面试，迟到者取消面试资格', 'invitation'],
  ])('classifies %s', (text, expectedMessageType) => {
    expect(extractLines(text).messageType).toBe(expectedMessageType);
  });

  it('keeps the time that a cancellation withdraws', () => {
    const result = extractLines('原定3月12日14:00的面试已取消');

    expect(result).toMatchObject({ messageType: 'cancellation', startLocal: '2027-03-12T14:00' });
  });

  it('has no start when the new time is still to come', () => {
    const result = extractLines(
      "We must postpone your interview on March 12 at 2pm. I'll send new dates.",
    );

    expect(result).toMatchObject({ messageType: 'reschedule', startLocal: null });
  });

  it('has no start for a rejection', () => {
    const result = extractLines(
      'Thank you for meeting us on March 8 at 9am. We regret to inform you that the role is taken.',
    );

    expect(result.startLocal).toBeNull();
  });
});
