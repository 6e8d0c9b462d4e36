import { availableParallelism } from 'node:os';
import { z } from 'zod';

/** Leaves a core for text requests. */
const DEFAULT_OCR_WORKER_COUNT = availableParallelism() > 2 ? 2 : 1;

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected comma-separated IP addresses or CIDR ranges',
});

function createIntegerSchema(min: number, max: number) {
  return z
    .string()
    .regex(/^\d+$/, 'Expected an integer')
    .transform(Number)
    .pipe(z.int().min(min).max(max));
}

const environmentSchema = z.object({
  HOST: z.union([z.hostname(), z.ipv6()]).default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 10_000_000).default(60),
  OCR_WORKER_COUNT: createIntegerSchema(1, 64).default(DEFAULT_OCR_WORKER_COUNT),
  TRUST_PROXY: z
    .string()
    .transform(addresses => addresses.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
