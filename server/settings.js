import { isIP } from 'node:net';

const DEFAULT_PORT = 3000;
const DEFAULT_DATABASE_POOL_SIZE = 10;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;
// Short enough that a phone receives the 503 before its own 15 s timeout.
const DEFAULT_SMTP_TIMEOUT_MS = 10_000;
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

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

function readPositiveSetting(environment, name, defaultValue) {
  const value = readIntegerSetting(environment, name, defaultValue);
  if (value === 0) {
    throw new Error(`Environment variable ${name} must be at least 1, received "0"`);
  }
  return value;
}

// The error omits the value, which holds a password.
function readSmtpUrl(environment) {
  const smtpUrl = readRequiredSetting(environment, 'SMTP_URL');
  if (!/^smtps?:\/\/./i.test(smtpUrl)) {
    throw new Error('Environment variable SMTP_URL must start with smtp:// or smtps://');
  }
  return smtpUrl;
}

function readLogLevel(environment) {
  const logLevel = environment.LOG_LEVEL?.trim().toLowerCase() || 'info';
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new Error(
      `Environment variable LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, received "${logLevel}"`,
    );
  }
  return logLevel;
}

function isProxyRange(text) {
  const [address] = text.trim().split('/');
  return isIP(address) !== 0 || PROXY_RANGE_NAMES.includes(address);
}

/** Returns Fastify's trustProxy option. */
function readTrustProxy(environment) {
  const text = environment.TRUST_PROXY?.trim().toLowerCase() || 'false';
  if (text === 'true' || text === 'false') {
    return text === 'true';
  }
  if (/^\d+$/.test(text)) {
    return (address, hopIndex) => hopIndex < Number(text);
  }
  if (!text.split(',').every(isProxyRange)) {
    throw new Error(
      `Environment variable TRUST_PROXY must be true, false, a hop count or a list of IP addresses and CIDR ranges, received "${text}"`,
    );
  }
  return text;
}

export function readSettings(environment) {
  return {
    databaseUrl: readRequiredSetting(environment, 'DATABASE_URL'),
    smtpUrl: readSmtpUrl(environment),
    smtpTimeoutMs: readPositiveSetting(environment, 'SMTP_TIMEOUT_MS', DEFAULT_SMTP_TIMEOUT_MS),
    mailFrom: readRequiredSetting(environment, 'MAIL_FROM'),
    host: environment.HOST || '127.0.0.1',
    port: readIntegerSetting(environment, 'PORT', DEFAULT_PORT),
    logLevel: readLogLevel(environment),
    trustProxy: readTrustProxy(environment),
    rateLimitPerMinute: readPositiveSetting(
      environment,
      'RATE_LIMIT_PER_MINUTE',
      DEFAULT_RATE_LIMIT_PER_MINUTE,
    ),
    databasePoolSize: readPositiveSetting(
      environment,
      'DATABASE_POOL_SIZE',
      DEFAULT_DATABASE_POOL_SIZE,
    ),
  };
}
