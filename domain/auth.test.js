import { findInvalidCodeCharacter, isEmailAddress, normalizeActivationCode } from './auth.js';

test.each(['k7m4q9xt2b', ' K7M4Q 9XT2B\n', 'K7M4Q-9XT2B', 'K7M4Q\u20139XT2B', 'K7M4Q\u00a09XT2B'])(
  'normalizes activation code %j',
  (text) => {
    expect(normalizeActivationCode(text)).toBe('K7M4Q9XT2B');
  },
);

test.each([
  ['OI23456789', undefined],
  ['K7M4Q9XT0B', '0'],
  ['K1M4Q9XT2B', '1'],
])('the first invalid character of %s is %s', (code, expectedCharacter) => {
  expect(findInvalidCodeCharacter(code)).toBe(expectedCharacter);
});

test.each(['member@example.com', "pat.o'neil+health@mail.example.co.uk"])(
  'accepts e-mail address %s',
  (email) => {
    expect(isEmailAddress(email)).toBe(true);
  },
);

test.each([
  'member',
  'member@example',
  'member@example,com',
  'pat..lee@example.com',
  'first@example.com,second@example.com',
  'member@example.com\nbcc: other@example.com',
  `${'a'.repeat(243)}@example.com`,
])('refuses e-mail address %j', (email) => {
  expect(isEmailAddress(email)).toBe(false);
});
