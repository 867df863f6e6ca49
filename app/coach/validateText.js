import { countCharacters } from '../../domain/messages';
import { formatCount } from '../../src/utils/textFormat';

/** Returns true, or the error message for text that is blank or over maxLength. */
export function validateText(text, maxLength) {
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0) {
    return 'Write a few words first';
  }
  const excessCount = characterCount - maxLength;
  return excessCount <= 0 || `Too long by ${formatCount(excessCount, 'character')}`;
}
