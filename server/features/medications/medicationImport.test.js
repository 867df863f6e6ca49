import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importMedications } from './medicationImport.js';
import { setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { loadContent } from '../loadContent.js';

const api = setUpTestApi();
let temporaryDirectory;

function buildLine(rxcui, name, { sab = 'RXNORM', tty = 'IN', suppress = 'N', cvf = '4096' } = {}) {
  return `${rxcui}|ENG||||||1|1|${rxcui}||${sab}|${tty}|${rxcui}|${name}||${suppress}|${cvf}|`;
}

async function importLines(...lines) {
  const filePath = path.join(temporaryDirectory, 'RXNCONSO.RRF');
  await writeFile(filePath, lines.join('\n'));
  return importMedications(api.repositories, filePath);
}

async function listCatalogueNames() {
  const entries = await api.repositories.medications.listCatalogueEntries();
  return entries.map(({ name }) => name).sort();
}

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'fourfold-import-'));
  await importLines(buildLine('6809', 'metformin'));
});

afterEach(() => rm(temporaryDirectory, { recursive: true }));

test('replaces the catalogue with ingredients, combinations and brands', async () => {
  await importLines(
    buildLine('1', 'ingredient'),
    buildLine('2', 'combination', { tty: 'MIN' }),
    buildLine('3', 'brand', { tty: 'BN' }),
  );

  expect(await listCatalogueNames()).toEqual(['brand', 'combination', 'ingredient']);
});

test.each([{ sab: 'MTHSPL' }, { tty: 'SCD' }, { suppress: 'O' }, { cvf: '' }])(
  'skips a row with %j',
  async (columns) => {
    await importLines(buildLine('1', 'imported'), buildLine('2', 'skipped', columns));

    expect(await listCatalogueNames()).toEqual(['imported']);
  },
);

test('imports a repeated rxcui once', async () => {
  expect(await importLines(buildLine('44', 'mesna'), buildLine('44', 'mesna'))).toBe(1);
});

test('reads a file saved on Windows', async () => {
  await importLines(
    `\uFEFF${buildLine('1', 'first')}\r`,
    `${buildLine('2', 'second')}\r`,
    '\r',
    '',
  );

  expect(await listCatalogueNames()).toEqual(['first', 'second']);
});

test('reads a quotation mark as text', async () => {
  await importLines(buildLine('1', '"first'), buildLine('2', 'second'));

  expect(await listCatalogueNames()).toEqual(['"first', 'second']);
});

test('keeps the bundled synonyms', async () => {
  await importLines(buildLine('161', 'acetaminophen'));

  const entry = await api.repositories.medications.findCatalogueEntry('161');
  expect(entry.synonyms).toEqual(['paracetamol', 'Calpol']);
});

test.each([
  ['no content', [], 'has no row with SAB=RXNORM'],
  ['no usable row', [buildLine('1', 'first', { cvf: '' })], 'has no row with SAB=RXNORM'],
  ['a truncated line', [buildLine('1', 'first'), '2|ENG||'], 'Cannot read'],
  ['a non-numeric RXCUI', [buildLine('x', 'first')], 'Cannot read'],
  ['a name that PostgreSQL refuses', [buildLine('1', 'fir\0st')], 'Unicode'],
])('leaves the catalogue unchanged for a file with %s', async (_description, lines, message) => {
  await expect(importLines(...lines)).rejects.toThrow(message);

  expect(await listCatalogueNames()).toEqual(['metformin']);
});

test('names the malformed line', async () => {
  await expect(importLines(buildLine('1', 'first'), '2|ENG||')).rejects.toHaveProperty(
    'cause.message',
    'Line 2 has 3 columns that end with "|", expected 18',
  );
});

test('loading the seed content does not undo an import', async () => {
  await loadContent(api.repositories);

  expect(await listCatalogueNames()).toEqual(['metformin']);
});

test("a member's medication keeps its name when its catalogue entry is removed", async () => {
  const member = await api.createMember();
  await member.post('/medications', { rxcui: '6809' });

  await importLines(buildLine('44', 'mesna'));

  expect((await member.get('/medications')).body.items).toMatchObject([{ name: 'metformin' }]);
});

test('a running server finds imported names after 2 seconds', async () => {
  const member = await api.createMember();
  await member.get('/meds/search?q=mesna');

  await importLines(buildLine('44', 'mesna'));
  api.clock.advanceTime(2_000);

  expect((await member.get('/meds/search?q=mesna')).body).toEqual([{ rxcui: '44', name: 'mesna' }]);
});
