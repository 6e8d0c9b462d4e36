import { extractInvitation } from '..';
import { extractLines } from './extractLines';

function getHighlightedText(result, field) {
  const { startIndex, endIndex } = result.sourceSpans[field];
  return result.sourceText.slice(startIndex, endIndex);
}

describe('extractInvitation', () => {
  const sentence =
    'Frontend Engineer interview at Acme, 12 May 14:00 Beijing time, Tencent Meeting ID 123 456 789';

  it('extracts every field of a one-sentence invitation', () => {
    expect(extractLines(sentence)).toMatchObject({
      company: 'Acme',
      position: 'Frontend Engineer',
      startLocal: '2027-05-12T14:00',
      timeZone: 'Asia/Shanghai',
      platform: 'tencent_meeting',
      meetingId: '123 456 789',
      messageType: 'invitation',
    });
  });

  it('flags nothing in an unambiguous invitation', () => {
    expect(extractLines(sentence).flagReasons).toEqual({});
  });

  it('flags nothing in an invitation four months ahead', () => {
    expect(extractInvitation(sentence, '2027-01-08T10:00:00+08:00').flagReasons).toEqual({});
  });

  it.each([
    ['company', 'Acme'],
    ['startLocal', '12 May 14:00'],
    ['timeZone', 'Beijing time'],
    ['platform', 'Tencent Meeting'],
  ])('points the span of %s at its words', (field, expectedText) => {
    expect(getHighlightedText(extractLines(sentence), field)).toBe(expectedText);
  });

  it('keeps Traditional characters and full-width forms in sourceText', () => {
    const text = '晨曜光電股份有限公司邀請您於３月１２日１４：００面試';

    expect(extractLines(text).sourceText).toBe(text);
  });

  it('keeps spans aligned after an emoji', () => {
    const result = extractLines('🎉🎉 面試時間：３月１２日１４：００');

    expect(getHighlightedText(result, 'startLocal')).toBe('３月１２日１４：００');
  });

  it('reports no confidence when the text holds nothing', () => {
    expect(extractLines('see you around').confidence).toEqual({});
  });
});
