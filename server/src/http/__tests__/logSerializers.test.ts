import { logSerializers } from '../logSerializers';

it('logs where an error was thrown, without its message', () => {
  const record = logSerializers.err(new RangeError('Invalid passcode:\nHn5tR8'));

  expect(record.stack).toContain('logSerializers.test.ts');
  expect(JSON.stringify(record)).not.toContain('Hn5tR8');
});
