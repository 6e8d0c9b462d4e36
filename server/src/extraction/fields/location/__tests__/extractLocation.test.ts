import { extractLines } from '../../../__tests__/extractLines';

describe('the location', () => {
  it.each([
    ['Venue: 12 Marina Boulevard, Singapore 018982', '12 Marina Boulevard, Singapore 018982'],
    ["We're at 908 Pecan Street, next to the laundromat.", '908 Pecan Street'],
    ['地点在北京市朝阳区光华东里18号院2号楼，请准时', '北京市朝阳区光华东里18号院2号楼'],
  ])('reads %s', (text, expectedLocation) => {
    expect(extractLines(text).location).toBe(expectedLocation);
  });

  it('is not the address in a signature', () => {
    const result = extractLines(
      'Hi Sam,',
      'We will be in touch.',
      'Best,',
      'Dana',
      '620 8th Avenue, New York, NY 10018',
    );

    expect(result.location).toBeNull();
  });

  it('is not a meeting service', () => {
    const result = extractLines('Location: Microsoft Teams Meeting');

    expect(result.location).toBeNull();
  });

  it('is the answer to a question about the address', () => {
    const result = extractLines('好的，地址是哪里？', '嘉定区安拓路56弄20号楼，到了给我打电话');

    expect(result.location).toBe('嘉定区安拓路56弄20号楼');
  });

  it('follows a map pin', () => {
    const result = extractLines('📍 Rose Cottage, Little Wenlock');

    expect(result.location).toBe('Rose Cottage, Little Wenlock');
  });
});
