import { isCalendarDate, isInstant } from '../../domain/dates.js';
import { ValidationError } from '../errors.js';

// Sorts after every stored row, so that the first page needs no statement of its own.
const INITIAL_POSITION = { sortKey: '9999-12-31', sequenceNumber: 0 };

function buildCursorError(cursor) {
  return new ValidationError(`cursor "${cursor}" is not the nextCursor of a page`);
}

function parseCursor(cursor) {
  const [, sortKey = '', sequenceNumber] = /^(.+)_(\d{1,15})$/.exec(cursor) ?? [];
  if (!isInstant(sortKey) && !isCalendarDate(sortKey)) {
    throw buildCursorError(cursor);
  }
  return { sortKey, sequenceNumber: Number(sequenceNumber) };
}

/**
 * Returns one { items, nextCursor } page of a newest-first list.
 *
 * listRows({ sortKey, sequenceNumber, rowLimit }) returns at most rowLimit rows that sort before
 * (sortKey, sequenceNumber), in descending order. sortField names the rows' instant or date. Rows
 * whose sortField is unique need no sequenceNumber.
 */
export async function loadPage({ cursor, limit }, sortField, listRows) {
  const position = cursor === undefined ? INITIAL_POSITION : parseCursor(cursor);
  const rows = await listRows({ ...position, rowLimit: limit + 1 });
  const items = rows.slice(0, limit).map(({ sequenceNumber, ...item }) => item);
  if (rows.length <= limit) {
    return { items, nextCursor: null };
  }
  const lastRow = rows[limit - 1];
  return { items, nextCursor: `${lastRow[sortField]}_${lastRow.sequenceNumber ?? 0}` };
}

/** Returns one page of a short list that is loaded whole. Its cursor is an index into allItems. */
export function slicePage({ cursor = '0', limit = Infinity }, allItems) {
  if (!/^\d+$/.test(cursor)) {
    throw buildCursorError(cursor);
  }
  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  return {
    items: allItems.slice(startIndex, endIndex),
    nextCursor: endIndex < allItems.length ? String(endIndex) : null,
  };
}
