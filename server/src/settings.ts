import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A reason not to start that the operator can mend; shown without a stack trace. */
export class StartupError extends Error {}

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SETUP_TOKEN: z.string().max(200).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(6000),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
      ),
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WEB_DIR: z.string().optional(),
});

export interface Settings {
  host: string;
  port: number;
  /** Without one, links use the address that the server listens on. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  setupToken: string;
  rateLimitPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy: string[] | undefined;
  logLevel: string;
  webDir: string;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const lines = parsed.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new StartupError(`Bad setting. ${lines.join('; ')}`);
  }
  const values = parsed.data;
  return {
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    setupToken: values.SETUP_TOKEN ?? randomBytes(24).toString('base64url'),
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    // The same from server/src and from dist/server.
    webDir: resolve(values.WEB_DIR ?? `${import.meta.dirname}/../../dist/web`),
  };
}

export function listeningUrlOf({ host, port }: Settings): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** The address of a screen, such as `invite/<token>`, for a link. */
export function appUrlOf(settings: Settings, path: string): string {
  return `${settings.publicUrl ?? listeningUrlOf(settings)}/app/${path}`;
}
