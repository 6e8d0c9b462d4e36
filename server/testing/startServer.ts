import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface, type Interface } from 'node:readline';

const SERVER_DIRECTORY = join(__dirname, '..');
const LISTENING_MESSAGE = /Server listening at (?<url>[^"]+)/;

export interface RunningServer {
  url: string;
  pid: number | undefined;
  /** Emits `line` for each log record. */
  log: Interface;
  /** Sends SIGTERM, and resolves to the exit code. */
  stopProcess(): Promise<number | null>;
}

export function buildServer(): void {
  execSync('npm run build', { cwd: SERVER_DIRECTORY });
}

/** Starts the built server on a free loopback port. */
export async function startServer(environment: Record<string, string>): Promise<RunningServer> {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: 'production', PORT: '0', RATE_LIMIT_PER_MINUTE: '10000000', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const closePromise = once(child, 'close');
  const log = createInterface({ input: child.stdout });
  const [firstLine] = await Promise.race([once(log, 'line'), closePromise]);
  const url = LISTENING_MESSAGE.exec(firstLine)?.groups?.url;
  if (!url) {
    throw new Error(`The server did not start: ${firstLine}`);
  }
  return {
    url,
    pid: child.pid,
    log,
    async stopProcess() {
      child.kill();
      await closePromise;
      return child.exitCode;
    },
  };
}
