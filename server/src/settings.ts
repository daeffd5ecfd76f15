import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { number, object, string } from 'yup';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Figures, pictures and video; several servers on one database must share it. */
  mediaDir: string;
  webDir: string;
  /** PostgreSQL; null means SQLite in `dataDir`. */
  databaseUrl: string | null;
  /** The addresses or ranges of reverse proxies whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
  /** Requests a minute that one process takes from one user, or from one address without a token. */
  rateLimit: number;
  logLevel: string;
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

const wholeNumber = number().integer().typeError('${path} must be a number');
const environmentSchema = object({
  PORT: wholeNumber.min(0).max(65535).default(3000),
  HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default('data'),
  // The same path from this source file and from the bundle in server/dist.
  WEB_DIR: string().default(fileURLToPath(new URL('../../app/dist', import.meta.url))),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  TRUST_PROXY: string().default(''),
  RATE_LIMIT: wholeNumber.min(1).default(6000),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('warn'),
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.keys(environmentSchema.fields).map((name) => [name, environment[name] || undefined]);
  const values = environmentSchema.validateSync(Object.fromEntries(given));
  const dataDir = path.resolve(values.DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    mediaDir: path.join(dataDir, 'media'),
    webDir: path.resolve(values.WEB_DIR),
    databaseUrl: values.DATABASE_URL ?? null,
    trustedProxies: values.TRUST_PROXY.split(/[\s,]+/).filter(Boolean),
    rateLimit: values.RATE_LIMIT,
    logLevel: values.LOG_LEVEL,
  };
}
