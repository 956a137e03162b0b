import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';
import { newPairingCode } from './accounts/secrets.js';
import { OperatorError } from './errors.js';

const DEFAULT_PORT = 7412;
const USER_FOLDERS = envPaths('single-habit-tracker', { suffix: '' });
const DEFAULT_WEB_DIR = fileURLToPath(new URL('../dist', import.meta.url));

// The app gives up after 30 s, and the reply still has to travel.
const LONGEST_TURN_MS = 27_000;

const whole = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};
const oneOf = (...values) => z.enum(values, `must be one of: ${values.join(', ')}`);
const address = (protocol, example) =>
  z.url({ protocol, abort: true, error: `must be an address like ${example}` });
const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// The coach cannot work if these are replaced.
const OWN_FIELDS = ['model', 'messages', 'stream'];

function parsedOrAsIs(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const modelOptions = z.preprocess(
  parsedOrAsIs,
  z
    .record(z.string(), z.unknown(), 'must be a JSON object, like {"temperature":0.3}')
    .refine(
      (options) => !OWN_FIELDS.some((field) => field in options),
      `must set none of: ${OWN_FIELDS.join(', ')}`,
    ),
);

const variables = z.object({
  MODE: oneOf('personal', 'phone', 'production').default('personal'),
  PORT: whole(0, 65535).default(DEFAULT_PORT),
  DEV_SERVER_PORT: whole(1, 65535).default(8081),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https$/, 'https://habits.example.org')
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must list addresses or ranges, like 10.0.0.0/8',
    )
    .default('loopback'),
  PREMIUM: oneOf('everyone', 'granted').optional(),
  DATA_DIR: z.string().default(USER_FOLDERS.data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/name')
    .optional(),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIR),
  MODEL_URL: address(/^https?$/, 'http://127.0.0.1:11434/v1')
    .refine((url) => !new URL(url).username, 'must hold no sign-in: use MODEL_KEY')
    .optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_OPTIONS: modelOptions.optional(),
  ENCODER_DIR: z.string().optional(),
  HF_ENDPOINT: address(/^https?$/, 'https://huggingface.co').default('https://huggingface.co'),
  TURNS_PER_MINUTE: whole(1, 1e9).default(120),
  DAILY_CALLS_PER_USER: whole(1, 1e9).default(100),
  DAILY_CALLS_TOTAL: whole(1, 1e9).default(2000),
  TURN_TIMEOUT_MS: whole(1, LONGEST_TURN_MS).default(LONGEST_TURN_MS),
  AUTH_ATTEMPTS: whole(1, 1e9).default(100),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info').optional(),
});

function parseVariables(env) {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return data;
}

function modelFrom({ MODEL_URL: url, MODEL_NAME: name, MODEL_KEY: key, MODEL_OPTIONS: options }) {
  if (url && name) return { url, name, key, options };
  if (url || name || key || options) {
    throw new OperatorError(
      `${url ? 'MODEL_NAME' : 'MODEL_URL'} is missing: a model needs both MODEL_URL and MODEL_NAME.`,
    );
  }
  return null;
}

/** A folder that the operator names is theirs to fill, so it comes with no hub to fetch from. */
function encoderFrom({ ENCODER_DIR, HF_ENDPOINT }) {
  if (ENCODER_DIR === 'none') return null;
  if (ENCODER_DIR) return { folder: resolve(ENCODER_DIR) };
  return { folder: join(USER_FOLDERS.cache, 'encoder'), hubUrl: HF_ENDPOINT.replace(/\/$/, '') };
}

const MODES = {
  personal: () => ({ host: '127.0.0.1' }),
  phone: ({ DEV_SERVER_PORT }) => ({
    host: '0.0.0.0',
    devServerPort: DEV_SERVER_PORT,
    pairingCode: newPairingCode(),
  }),
  production({ HOST, PREMIUM, PUBLIC_URL, TRUST_PROXY }) {
    if (!PREMIUM) {
      throw new OperatorError(
        'Production needs PREMIUM=everyone (any account may use your model) or PREMIUM=granted (only accounts that you grant by command).',
      );
    }
    if (!PUBLIC_URL) {
      throw new OperatorError('Production needs PUBLIC_URL, the https address that people open.');
    }
    return { host: HOST, publicUrl: new URL(PUBLIC_URL), trustProxy: TRUST_PROXY };
  },
};

/** Turns environment variables into settings, or throws an OperatorError that names the bad one. */
export function readSettings(env) {
  const values = parseVariables(env);
  return {
    mode: values.MODE,
    port: values.PORT,
    ...MODES[values.MODE](values),
    sellsPremium: values.PREMIUM !== 'granted',
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    webDir: resolve(values.WEB_DIR),
    model: modelFrom(values),
    encoder: encoderFrom(values),
    turnsPerMinute: values.TURNS_PER_MINUTE,
    dailyCalls: { perUser: values.DAILY_CALLS_PER_USER, total: values.DAILY_CALLS_TOTAL },
    turnTimeoutMs: values.TURN_TIMEOUT_MS,
    authAttempts: values.AUTH_ATTEMPTS,
    logLevel: values.LOG_LEVEL ?? (values.MODE === 'production' ? 'info' : 'warn'),
  };
}
