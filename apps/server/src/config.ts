import { join, resolve } from 'node:path';
import * as z from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const webAddress = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const environment = z
  .object({
    PORT: wholeNumber(0, 65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    PUBLIC_URL: webAddress.optional(),
    TRUST_PROXY: wholeNumber(0, 10).default(0),
    OPERATOR_CONTACT: z.string().optional(),
    GOOGLE_CLIENT_IDS: list.default([]),
    PASSWORD_SIGN_UP: z.stringbool({ error: 'must be on or off' }).optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    MODEL: z.string().optional(),
    MODEL_URL: webAddress.optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_THREADS: wholeNumber(1, 1024).optional(),
  })
  .refine((env) => !env.PUBLIC_URL || env.DATABASE_URL, {
    path: ['DATABASE_URL'],
    error: 'is required when PUBLIC_URL is set, as the embedded database is only for trials',
  });

/** Throws one line that names every wrong setting. An empty setting counts as unset. */
export function readConfig(source: Record<string, string | undefined>) {
  const given = Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new Error(problems.join(' '));
  }

  const dataDir = resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    /** Holds one folder per user, named by the user's id. */
    uploadsDir: join(dataDir, 'uploads'),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    /** How many proxies stand between the students and this server. */
    trustedProxies: env.TRUST_PROXY,
    operatorContact: env.OPERATOR_CONTACT,
    /** The first is the web client's. */
    googleClientIds: env.GOOGLE_CLIENT_IDS,
    passwordSignUp: env.PASSWORD_SIGN_UP ?? env.GOOGLE_CLIENT_IDS.length === 0,
    logLevel: env.LOG_LEVEL,
    textModel: {
      model: env.MODEL,
      modelUrl: env.MODEL_URL,
      apiKey: env.MODEL_API_KEY,
      threads: env.MODEL_THREADS,
      modelsFolder: join(dataDir, 'models'),
    },
  };
}

export type Config = ReturnType<typeof readConfig>;
