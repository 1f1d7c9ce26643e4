import {z} from 'zod';

const emailListSchema = z
  .string()
  .transform(list =>
    list
      .split(',')
      .map(email => email.trim().toLowerCase())
      .filter(Boolean),
  )
  .pipe(z.array(z.email()));

const integerSchema = z.string().regex(/^\d+$/, 'expected a whole number').transform(Number);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(3),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({protocol: /^https?$/}),
  OPERATOR_EMAILS: emailListSchema,
  HOST: z.string().min(1),
  PORT: integerSchema.pipe(z.number().max(65535)),
  TRUST_PROXY: integerSchema,
});

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid (${issue.message})`;
  });
  throw new ConfigError(`Configuration error: ${descriptions.join('; ')}.`);
}

export function parseConfig(environment: Environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    authSecret: values.AUTH_SECRET,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    operatorEmails: values.OPERATOR_EMAILS,
    host: values.HOST,
    port: values.PORT,
    trustedProxyCount: values.TRUST_PROXY,
  };
}

/** For commands that need the database and nothing else. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({DATABASE_URL: true}), environment).DATABASE_URL;
}

export type Config = ReturnType<typeof parseConfig>;
