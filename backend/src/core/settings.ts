import { existsSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import pg from 'pg';
import { z } from 'zod';
import { isAddressOrRange, isLocalHost } from './addresses';
import { smtpMailer } from './mailer';

/** Something that the operator must put right. Its message is all that they need to see. */
export class SetupError extends Error {}

type Environment = Record<string, string | undefined>;

export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

function read<Shape extends z.ZodRawShape>(environment: Environment, shape: Shape) {
  const given = Object.fromEntries(
    Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  const sentences = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${given[name] ? 'wrong' : 'missing'}: set it to ${message}.`;
  });
  throw new SetupError([...new Set(sentences)].join('\n'));
}

function databaseHost(databaseUrl: string): string {
  try {
    return new pg.Client(databaseUrl).host;
  } catch (error) {
    throw new SetupError(`DATABASE_URL is wrong: ${(error as Error).message}.`);
  }
}

function withVerifiedTls(databaseUrl: string): string {
  if (isLocalHost(databaseHost(databaseUrl))) return databaseUrl;
  const url = new URL(databaseUrl);
  if (['disable', 'no-verify'].includes(url.searchParams.get('sslmode') ?? '')) {
    throw new SetupError(
      'DATABASE_URL is wrong: a database on another host needs verified TLS, so remove its sslmode. Name a private authority with sslrootcert=FILE.',
    );
  }
  url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

export function readDatabaseUrl(environment: Environment): string {
  const error = 'an address such as postgres://user:password@localhost:5432/haulgate';
  const { DATABASE_URL } = read(environment, {
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error }),
  });
  return withVerifiedTls(DATABASE_URL);
}

/** What the server and the admin commands both need. */
export function readSettings(environment: Environment) {
  const { AUDIT_KEY, PUBLIC_URL, SMTP_URL, MAIL_FROM } = read(environment, {
    AUDIT_KEY: z.string({ error: 'a secret of 32 characters or more' }).min(32),
    PUBLIC_URL: z
      .url({ error: 'the https address that people open, with no path' })
      .regex(/^https:\/\/[^/?#]+\/?$/i),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string({ error: 'the email that invitations come from' }).includes('@').optional(),
  });
  if (SMTP_URL && !MAIL_FROM) throw new SetupError('MAIL_FROM is missing: SMTP_URL needs it.');
  return {
    databaseUrl: readDatabaseUrl(environment),
    auditKey: AUDIT_KEY,
    publicUrl: new URL(PUBLIC_URL).origin,
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null,
  };
}

function readPem(name: string, path: string | undefined): Buffer {
  if (!path) {
    throw new SetupError(
      `${name} is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES if a proxy ends TLS. Haulgate never serves plain HTTP.`,
    );
  }
  try {
    return readFileSync(path);
  } catch {
    throw new SetupError(`${name} is wrong: ${path} cannot be read.`);
  }
}

function readCertificate(certFile: string | undefined, keyFile: string | undefined) {
  const tls = { cert: readPem('TLS_CERT_FILE', certFile), key: readPem('TLS_KEY_FILE', keyFile) };
  try {
    createSecureContext(tls);
  } catch {
    throw new SetupError('TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key.');
  }
  return tls;
}

export function readListenerSettings(environment: Environment) {
  const { HOST, PORT, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = read(environment, {
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number({ error: 'a port from 1 to 65535' })
      .int()
      .min(1)
      .max(65_535)
      .default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        (list) => list.every(isAddressOrRange),
        'addresses or CIDR ranges, separated by commas',
      )
      .optional(),
  });
  const proxyEndsTls = TRUSTED_PROXIES && !TLS_CERT_FILE && !TLS_KEY_FILE;
  return {
    host: HOST,
    port: PORT,
    trustedProxies: TRUSTED_PROXIES,
    tls: proxyEndsTls ? undefined : readCertificate(TLS_CERT_FILE, TLS_KEY_FILE),
  };
}
