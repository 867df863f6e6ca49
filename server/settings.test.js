import { readSettings } from './settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/fourfold',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'fourfold@example.com',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is required`);
});

test('names a PORT that is not an integer', () => {
  expect(() => readSettings({ ...ENVIRONMENT, PORT: 'http' })).toThrow(
    'PORT must be a non-negative integer, received "http"',
  );
});

test("limits an SMTP delivery to 10 s by default, within the phone's 15 s", () => {
  expect(readSettings(ENVIRONMENT).smtpTimeoutMs).toBe(10_000);
});

test.each([
  [undefined, false],
  ['false', false],
  ['TRUE', true],
  ['127.0.0.1', '127.0.0.1'],
])('reads TRUST_PROXY %s as %s', (text, expected) => {
  expect(readSettings({ ...ENVIRONMENT, TRUST_PROXY: text }).trustProxy).toBe(expected);
});

test('reads TRUST_PROXY 1 as trusting only the nearest hop', () => {
  const { trustProxy } = readSettings({ ...ENVIRONMENT, TRUST_PROXY: '1' });

  expect([0, 1].map((hopIndex) => trustProxy('127.0.0.1', hopIndex))).toEqual([true, false]);
});

test.each([
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_TIMEOUT_MS', '0'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUST_PROXY', 'yes'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['DATABASE_POOL_SIZE', '0'],
])('names %s when it is "%s"', (name, text) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: text })).toThrow(`${name} must`);
});
