const DEFAULT_PORT = 3000;
const DEFAULT_DATABASE_POOL_SIZE = 10;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;
// Short enough that a phone receives the 503 before its own 15 s timeout.
const DEFAULT_SMTP_TIMEOUT_MS = 10_000;

export function readRequiredSetting(environment, name) {
  const value = environment[name]?.trim();
  if (!value) {
    throw new Error(`Environment variable ${name} is required and is not set`);
  }
  return value;
}

export function readIntegerSetting(environment, name, defaultValue) {
  const text = environment[name]?.trim();
  if (!text) {
    return defaultValue;
  }
  if (!/^\d+$/.test(text)) {
    throw new Error(
      `Environment variable ${name} must be a non-negative integer, received "${text}"`,
    );
  }
  return Number(text);
}

/** Accepts "true", "false", or a comma-separated list of proxy addresses and CIDR ranges. */
function readTrustProxy(environment) {
  const text = environment.TRUST_PROXY?.trim().toLowerCase();
  if (!text || text === 'false') {
    return false;
  }
  return text === 'true' ? true : text;
}

export function readSettings(environment) {
  return {
    databaseUrl: readRequiredSetting(environment, 'DATABASE_URL'),
    smtpUrl: readRequiredSetting(environment, 'SMTP_URL'),
    smtpTimeoutMs: readIntegerSetting(environment, 'SMTP_TIMEOUT_MS', DEFAULT_SMTP_TIMEOUT_MS),
    mailFrom: readRequiredSetting(environment, 'MAIL_FROM'),
    host: environment.HOST || '127.0.0.1',
    port: readIntegerSetting(environment, 'PORT', DEFAULT_PORT),
    logLevel: environment.LOG_LEVEL || 'info',
    trustProxy: readTrustProxy(environment),
    rateLimitPerMinute: readIntegerSetting(
      environment,
      'RATE_LIMIT_PER_MINUTE',
      DEFAULT_RATE_LIMIT_PER_MINUTE,
    ),
    databasePoolSize: readIntegerSetting(
      environment,
      'DATABASE_POOL_SIZE',
      DEFAULT_DATABASE_POOL_SIZE,
    ),
  };
}
