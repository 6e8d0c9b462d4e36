import { spawnSync } from 'node:child_process';
import { Platform } from 'react-native';
import { resolveServerUrl } from '../serverUrl';

describe('resolveServerUrl', () => {
  it('returns the configured URL', () => {
    expect(resolveServerUrl('https://extract.example.com')).toBe('https://extract.example.com');
  });

  it.each([
    ['android', 'http://10.0.2.2:8787'],
    ['ios', 'http://localhost:8787'],
  ])('defaults to the development machine on %s', (platform, expectedUrl) => {
    Platform.OS = platform;

    expect(resolveServerUrl(undefined)).toBe(expectedUrl);
  });
});

describe('the Metro config', () => {
  /** Metro calls getTransformOptions at the start of every build. */
  function runGetTransformOptions(serverUrl, { dev }) {
    const script = `require('./metro.config').transformer.getTransformOptions([], { dev: ${dev} })`;
    return spawnSync(process.execPath, ['--eval', script], {
      env: { ...process.env, EXTRACTION_SERVER_URL: serverUrl },
      encoding: 'utf8',
    });
  }

  it.each(['', 'http://extract.example.com', 'https://'])(
    'fails a release build with the URL "%s"',
    serverUrl => {
      expect(runGetTransformOptions(serverUrl, { dev: false })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(
          `must be an https URL in a release build, but is "${serverUrl}"`,
        ),
      });
    },
  );

  it('accepts a release build with an https URL', () => {
    expect(runGetTransformOptions('https://extract.example.com', { dev: false }).status).toBe(0);
  });

  it('accepts a debug build without a URL', () => {
    expect(runGetTransformOptions('', { dev: true }).status).toBe(0);
  });
});
