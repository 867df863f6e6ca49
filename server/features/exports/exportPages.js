// An export is read and sent a page at a time, so a slow client holds neither the whole document
// nor a database connection.
export const EXPORT_PAGE_SIZE = 100;

/** Yields the text of one JSON array that holds the items of every array in pages. */
export async function* serializePages(pages) {
  let separator = '';
  yield '[';
  for await (const items of pages) {
    if (items.length > 0) {
      yield separator + items.map((item) => `\n${JSON.stringify(item)}`).join(',');
      separator = ',';
    }
  }
  yield ']';
}
