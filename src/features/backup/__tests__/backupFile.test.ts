import { buildBackupText } from '../../../../test/buildBackupText';
import { buildInterview } from '../../../../test/buildInterview';
import { createDefaultSettings } from '../../../domain/settings';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../backupFile';

const interview = buildInterview({ startUtc: '2027-05-13T08:00:00.000Z', notes: 'One\nTwo' });
const text = buildBackupText([interview]);

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

function buildTextWithField(field, value) {
  return buildBackupText([{ ...interview, [field]: value }]);
}

it.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF line endings', text.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', buildBackupText([reverseKeys(interview)])],
  ['an unknown key', buildTextWithField('salary', 90_000)],
  ['a time with an offset', buildTextWithField('startUtc', '2027-05-13T16:00:00.000+08:00')],
  ['a time without milliseconds', buildTextWithField('startUtc', '2027-05-13T08:00:00Z')],
  ['a time without seconds', buildTextWithField('startUtc', '2027-05-13T10:00+02:00')],
  ['an offset without a colon', buildTextWithField('startUtc', '2027-05-13T04:00:00-0400')],
  ['a space before the time', buildTextWithField('startUtc', '2027-05-13 08:00:00.000000+00:00')],
  ['a lower-case zone', buildTextWithField('eventTimeZone', 'europe/berlin')],
  ['an omitted null field', buildTextWithField('passcode', undefined)],
  ['no notificationIds', buildTextWithField('notificationIds', undefined)],
  ['no exportedAt', buildBackupText([interview], { exportedAt: undefined })],
])('reads a file with %s', (_description, variantText) => {
  expect(parseBackup(variantText).backup.interviews).toEqual([
    { ...interview, notificationIds: undefined },
  ]);
});

it.each([
  ['an empty file', '', { code: 'not_json' }],
  ['a truncated file', text.slice(0, -20), { code: 'not_json' }],
  ['null', 'null', { code: 'wrong_format' }],
  ['an array', '[]', { code: 'wrong_format' }],
  ['another format', buildBackupText([], { format: 'contacts' }), { code: 'wrong_format' }],
  ['a newer version', buildBackupText([], { schemaVersion: 2 }), { code: 'newer_version' }],
  [
    'a version in quotes',
    buildBackupText([], { schemaVersion: '1' }),
    { code: 'invalid_field', field: 'schemaVersion' },
  ],
  [
    'a file without interviews',
    buildBackupText(undefined),
    { code: 'invalid_field', field: 'interviews' },
  ],
  [
    'an unknown display zone',
    text.replace('Asia/Tokyo', 'CST'),
    { code: 'invalid_field', field: 'settings.displayTimeZone' },
  ],
  [
    'a record that is not an object',
    buildBackupText([interview, 'Acme']),
    { code: 'invalid_record', recordNumber: 2, field: 'id' },
  ],
  [
    'a repeated id',
    buildBackupText([interview, buildInterview(), interview]),
    { code: 'duplicate_id', recordNumber: 3 },
  ],
  [
    '5,001 interviews',
    buildBackupText(Array(5_001).fill(interview)),
    { code: 'too_many_interviews' },
  ],
])('names the cause for %s', (_description, invalidText, expectedError) => {
  expect(parseBackup(invalidText)).toEqual({ status: 'invalid', error: expectedError });
});

it.each([
  ['id', '1'],
  ['company', '  '],
  ['startUtc', '2027-05-13T08:00:00'],
  ['startUtc', '2027-05-13'],
  ['startUtc', '2027-02-30T08:00:00.000Z'],
  ['startUtc', '9999-12-31T23:00:00-08:00'],
  ['durationMin', 481],
  ['eventTimeZone', 'GMT+08:00'],
  ['platform', 'webex'],
  ['meetingUrl', 'tel:+4930123456'],
  ['meetingId', 123456789],
  ['reminderOffsetsMin', [10, -5]],
])('names the record and the field when %s is %j', (field, value) => {
  expect(parseBackup(buildTextWithField(field, value)).error).toEqual({
    code: 'invalid_record',
    recordNumber: 1,
    field,
  });
});

it('allows enough bytes for 5,000 records of the largest size', () => {
  const buildText = length => '\u0001'.repeat(length);
  const largestInterview = buildInterview({
    company: buildText(100),
    position: buildText(100),
    eventTimeZone: 'America/Argentina/ComodRivadavia',
    meetingUrl: buildText(2_048),
    meetingId: buildText(100),
    passcode: buildText(100),
    location: buildText(300),
    round: buildText(100),
    notes: buildText(5_000),
    reminderOffsetsMin: Array(10).fill(40_320),
    notificationIds: Array(10).fill(`${interview.id}:40320:1810126200000`),
    calendarEventId: buildText(500),
  });

  const oneRecordText = serializeBackup([largestInterview], createDefaultSettings('UTC'), 0);

  expect(Buffer.byteLength(oneRecordText) * 5_000).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
});
