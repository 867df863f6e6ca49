import { ValidationError } from '../../errors.js';
import { isUuid } from '../../http/validation.js';

/** In characters. It keeps the cursor of a long name within the schema's maxLength. */
export const SORT_KEY_LENGTH = 24;

// Sorts before every member, so that the first page needs no statement of its own.
const INITIAL_POSITION = { priority: -1, sortKey: '', id: '00000000-0000-0000-0000-000000000000' };

export function formatMemberCursor({ priority, id, sortKey }) {
  return Buffer.from(`${priority}_${id}_${sortKey}`).toString('base64url');
}

/** Returns the { priority, sortKey, id } after which the page starts. */
export function parseMemberCursor(cursor) {
  if (cursor === undefined) {
    return INITIAL_POSITION;
  }
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, priority, id, sortKey] = /^(\d)_(.{36})_([^\0]+)$/.exec(text) ?? [];
  if (!isUuid(id)) {
    throw new ValidationError(`cursor "${cursor}" is not the nextCursor of a page`);
  }
  return { priority: Number(priority), sortKey, id };
}
