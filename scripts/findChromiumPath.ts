import which from 'which';

export function findChromiumPath(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (chromiumPath === null) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
