import {
  ACTIVATION_CODE_LENGTH,
  EMAIL_CODE_LENGTH,
  findInvalidCodeCharacter,
  isEmailAddress,
  normalizeActivationCode,
  normalizeEmail,
} from '../../domain/auth';

export function validateActivationCode(text) {
  const code = normalizeActivationCode(text);
  const invalidCharacter = findInvalidCodeCharacter(code);
  if (code === '') {
    return 'Enter the activation code from your provider.';
  }
  if (invalidCharacter) {
    return `Codes use only letters and the numbers 2 to 9. Check the “${invalidCharacter}”.`;
  }
  if (code.length !== ACTIVATION_CODE_LENGTH) {
    return `A code has ${ACTIVATION_CODE_LENGTH} characters. This one has ${code.length}.`;
  }
  return true;
}

export function validateEmail(text) {
  return isEmailAddress(normalizeEmail(text)) || 'Enter your full e-mail address, with its @.';
}

/** Returns the digits of the e-mail code field. A whole pasted code replaces previousDigits. */
export function parseEmailCode(text, previousDigits) {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.slice(previousDigits.length);
  const isPastedAtEnd =
    digits.startsWith(previousDigits) && appendedDigits.length >= EMAIL_CODE_LENGTH;
  return (isPastedAtEnd ? appendedDigits : digits).slice(0, EMAIL_CODE_LENGTH);
}
