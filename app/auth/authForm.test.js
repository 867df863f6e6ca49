import { parseEmailCode, validateActivationCode } from './authForm';

test.each([
  ['k7m4q-9xt2b', true],
  [' ', 'Enter the activation code from your provider.'],
  ['K7M4Q9XT0B', 'Codes use only letters and the numbers 2 to 9. Check the “0”.'],
  ['K7M4Q 9XT2', 'A code has 10 characters. This one has 9.'],
])('validates activation code %j as %j', (text, expectedResult) => {
  expect(validateActivationCode(text)).toBe(expectedResult);
});

test.each([
  ['012', '01', '012'],
  ['0', '01', '0'],
  [' 012-345\n', '', '012345'],
  ['99012 345', '99', '012345'],
  ['0123456', '012345', '012345'],
  ['Your code is 012345. Enter it within 10 minutes.', '', '012345'],
])('parses e-mail code text %j after %j as %j', (text, previousDigits, expectedDigits) => {
  expect(parseEmailCode(text, previousDigits)).toBe(expectedDigits);
});
