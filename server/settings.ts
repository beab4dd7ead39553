import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import type { ClientConfig } from 'pg';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

import { parseSmtpUrl, type SmtpOptions } from './accounts/smtp-url';
import { parseDatabaseUrl } from './db/database-url';
import { isLoopbackHost } from './lib/addresses';
import { describeCause, UsageError } from './usage-error';

type Environment = Record<string, string | undefined>;

export interface Settings {
  database: ClientConfig;
  databasePoolSize: number;
  smtp: SmtpOptions;
  mailFrom: string;
  host: string;
  port: number;
  tls: { cert: Buffer; key: Buffer } | null;
  trustedProxies: string[];
  webOrigins: string[];
  metrics: { host: string; port: number } | null;
  logLevel: LevelWithSilent;
}

const requiredSchema = z.string('is required');

/** Reports an error thrown by `parse` as an issue of the setting. */
function createParsedSchema<Value>(parse: (text: string) => Value): z.ZodType<Value, string> {
  return requiredSchema.transform((text, context) => {
    try {
      return parse(text);
    } catch (error) {
      context.addIssue({ code: 'custom', message: describeCause(error) });
      return z.NEVER;
    }
  });
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(/\s*,\s*/).filter((item) => item !== ''))
    .pipe(z.array(itemSchema))
    .default([]);
}

function parseOrigin(text: string): string {
  if (!/^https?:\/\/[^/*?#@]+\/?$/i.test(text)) {
    throw new Error('must list origins such as https://app.example.org');
  }
  return new URL(text).origin;
}

const portSchema = createIntegerSchema(0, 65_535);
const fileSchema = createParsedSchema((filePath) => readFileSync(filePath));
const hostSchema = z
  .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
  .default('127.0.0.1');
const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')
  .refine((range) => !range.endsWith('/0'), 'must not include every address');

const commandEnvironmentSchema = z.object({ DATABASE_URL: createParsedSchema(parseDatabaseUrl) });

const serverEnvironmentSchema = commandEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: createIntegerSchema(1, 100).default(10),
  SMTP_URL: createParsedSchema(parseSmtpUrl),
  MAIL_FROM: requiredSchema.regex(
    /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'must be an address such as "Nearhand <no-reply@example.org>"',
  ),
  HOST: hostSchema,
  PORT: portSchema.default(3000),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  TRUST_PROXY: createListSchema(proxySchema),
  WEB_ORIGINS: createListSchema(createParsedSchema(parseOrigin)),
  METRICS_HOST: hostSchema,
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** An empty variable counts as unset. Throws a `UsageError` with one line per bad setting. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const entries = Object.entries(environment).map(([name, text]) => [name, text?.trim()]);
  const result = schema.safeParse(Object.fromEntries(entries.filter(([, text]) => text)));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new UsageError(lines.join('\n'));
}

function validateKeyPair(cert: Buffer | undefined, key: Buffer | undefined): Settings['tls'] {
  if (!cert && !key) return null;
  if (!cert) throw new UsageError('TLS_CERT_FILE: is required with TLS_KEY_FILE');
  if (!key) throw new UsageError('TLS_KEY_FILE: is required with TLS_CERT_FILE');
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new UsageError(
      `TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate and its key (${describeCause(error)})`,
    );
  }
  return { cert, key };
}

/** The only setting that one-off commands need. */
export function readDatabaseSettings(environment: Environment): ClientConfig {
  return parseEnvironment(commandEnvironmentSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment): Settings {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  const tls = validateKeyPair(values.TLS_CERT_FILE, values.TLS_KEY_FILE);
  if (!isLoopbackHost(values.HOST) && tls === null && values.TRUST_PROXY.length === 0) {
    throw new UsageError(
      'HOST: clear text is for loopback only; set TLS_CERT_FILE and TLS_KEY_FILE, or name a TLS proxy in TRUST_PROXY',
    );
  }
  return {
    database: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtp: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    tls,
    trustedProxies: values.TRUST_PROXY,
    webOrigins: values.WEB_ORIGINS,
    metrics:
      values.METRICS_PORT === undefined
        ? null
        : { host: values.METRICS_HOST, port: values.METRICS_PORT },
    logLevel: values.LOG_LEVEL,
  };
}
