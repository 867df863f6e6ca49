import { EXPORTED_TABLES } from './exportedTables.js';
import { EXPORT_PAGE_SIZE, serializePages } from './exportPages.js';

async function* readTablePages(repositories, memberId, table) {
  let rows = [];
  do {
    const page = { previousRow: rows.at(-1), rowLimit: EXPORT_PAGE_SIZE };
    rows = await repositories.exports.listRows(memberId, table, page);
    yield rows.map(({ sequenceNumber, ...record }) => record);
  } while (rows.length === EXPORT_PAGE_SIZE);
}

/** Yields the text of { exportedAt, member } with one list for each of EXPORTED_TABLES. */
export async function* generateJsonExport(repositories, { member, now }) {
  yield `{"exportedAt":${JSON.stringify(now)},\n"member":${JSON.stringify(member)}`;
  for (const [listName, table] of Object.entries(EXPORTED_TABLES)) {
    yield `,\n"${listName}":`;
    yield* serializePages(readTablePages(repositories, member.id, table));
  }
  yield '}\n';
}
