export const ACTIVATION_CODE_LENGTH = 10;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** Also drops U+2010 to U+2015, the dashes that word processors substitute for a hyphen. */
export function normalizeActivationCode(text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Returns the first character of a normalized code that no activation code has, if any. */
export function findInvalidCodeCharacter(code) {
  return /[^A-Z2-9]/u.exec(code)?.[0];
}

export function normalizeEmail(text) {
  return text.trim().toLowerCase();
}

/** email must be normalized. */
export function isEmailAddress(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
