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
