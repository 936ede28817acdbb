import * as z from 'zod';
import { formatIssues } from '../common/validation';

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('settings');

const integerSchema = z.coerce.number('expected an integer').int('expected an integer');

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  /** The number of reverse proxies in front of the API. */
  TRUST_PROXY: integerSchema.min(0).default(0),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(20),
  MODEL_BASE_URL: z.url({
    protocol: /^https?$/,
    error: 'expected an HTTP or HTTPS URL, such as http://127.0.0.1:11434/v1',
  }),
  MODEL_NAME: z.string('expected the name of a vision model on the model server'),
  MODEL_API_KEY: z.string().optional(),
  MODEL_BOX_ORDER: z.enum(['xyxy', 'yxyx']).default('xyxy'),
  // Node's fetch stops waiting for response headers after 300 s.
  MODEL_TIMEOUT_MS: integerSchema.min(1).max(300_000).default(40_000),
  MODEL_CONCURRENCY: integerSchema.min(1).default(2),
  MODEL_QUEUE_SIZE: integerSchema.min(0).default(16),
});

export type Settings = z.infer<typeof settingsSchema>;
export type BoxOrder = Settings['MODEL_BOX_ORDER'];
export type Environment = Record<string, string | undefined>;

/** Reads the settings, or throws an error that names each invalid one. A blank value is unset. */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Missing or invalid settings. ${formatIssues(result.error)}`);
  }
  return result.data;
}
