import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';
import { SCORE_FACTORS } from '../../domain/articles.js';
import { CONDITIONS, PILLARS } from '../../domain/profile.js';

const guide = readFileSync(path.join(import.meta.dirname, '../../docs/administration.md'), 'utf8');
const sqlBlocks = Array.from(guide.matchAll(/^```sql\n(.+?)^```$/gms), (match) => match[1]);

const api = setUpTestApi();

test('every SQL block runs, in the order of the guide', async () => {
  await api.createMember({ email: 'member@example.com' });
  await api.database.queryRows(
    "INSERT INTO activation_codes (code, expires_at) VALUES ('ABCDE23456', '2999-01-01')",
  );

  const failures = [];
  for (const sqlBlock of sqlBlocks) {
    await api.database
      .queryRows(sqlBlock)
      .catch((error) => failures.push({ sqlBlock, message: error.message }));
  }

  expect(failures).toEqual([]);
});

test('every function and view of the admin schema is in an SQL block', async () => {
  const rows = await api.database.queryRows(
    `SELECT routine_name AS name FROM information_schema.routines WHERE routine_schema = 'admin'
     UNION SELECT table_name FROM information_schema.views WHERE table_schema = 'admin'`,
  );

  expect(rows.filter(({ name }) => !sqlBlocks.join().includes(`admin.${name}`))).toEqual([]);
});

test('names every pillar, condition and score factor', () => {
  const values = [...PILLARS, ...CONDITIONS, ...SCORE_FACTORS];

  expect(values.filter((value) => !guide.includes(`\`${value}\``))).toEqual([]);
});
