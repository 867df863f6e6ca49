import { createReadStream } from 'node:fs';

import Papa from 'papaparse';

import { RXCUI_PATTERN } from '../../../domain/medications.js';

const COLUMN_COUNT = 18;
const COLUMN_INDEXES = { RXCUI: 0, SAB: 11, TTY: 12, STR: 14, SUPPRESS: 16, CVF: 17 };
// Ingredients, combinations of ingredients and brand names.
const IMPORTED_TERM_TYPES = ['IN', 'MIN', 'BN'];
const PRESCRIBABLE_CVF = '4096';

function getColumn(fields, columnName) {
  return fields[COLUMN_INDEXES[columnName]].trim();
}

function isPrescribableName(fields) {
  return (
    getColumn(fields, 'SAB') === 'RXNORM' &&
    getColumn(fields, 'SUPPRESS') === 'N' &&
    getColumn(fields, 'CVF') === PRESCRIBABLE_CVF &&
    IMPORTED_TERM_TYPES.includes(getColumn(fields, 'TTY'))
  );
}

/** Returns the line's { rxcui, name }, or null when it is blank or not a prescribable name. */
function parseLine(fields, lineNumber) {
  if (fields.every((field) => field.trim() === '')) {
    return null;
  }
  // Every column ends with "|", so the last field is not a column.
  const columnCount = fields.length - 1;
  if (columnCount !== COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber} has ${columnCount} columns that end with "|", expected ${COLUMN_COUNT}`,
    );
  }
  if (!isPrescribableName(fields)) {
    return null;
  }
  const rxcui = getColumn(fields, 'RXCUI');
  const name = getColumn(fields, 'STR');
  if (!RXCUI_PATTERN.test(rxcui) || name === '') {
    throw new Error(
      `Line ${lineNumber} must have a numeric RXCUI and a non-blank STR, received "${rxcui}" and "${name}"`,
    );
  }
  return { rxcui, name };
}

/** Calls handleLine(fields, lineNumber) for each line, and rejects with any error that it throws. */
function streamLines(filePath, handleLine) {
  const stream = createReadStream(filePath, 'utf8');
  let lineNumber = 0;
  return new Promise((resolve, reject) => {
    Papa.parse(stream, {
      delimiter: '|',
      newline: '\n',
      // RRF has no quoting, and fastMode treats a quotation mark as text.
      fastMode: true,
      step({ data: fields }) {
        lineNumber += 1;
        handleLine(fields, lineNumber);
      },
      complete: resolve,
      error: reject,
    });
  }).finally(() => stream.destroy());
}

/** Returns one { rxcui, name } per prescribable concept in RxNorm's RXNCONSO.RRF. */
export async function readPrescribableConcepts(filePath) {
  const conceptsByRxcui = new Map();
  await streamLines(filePath, (fields, lineNumber) => {
    const concept = parseLine(fields, lineNumber);
    if (concept) {
      // In V8 a substring keeps its whole chunk of the file in memory, and a copy does not.
      conceptsByRxcui.set(concept.rxcui, structuredClone(concept));
    }
  }).catch((cause) => {
    throw new Error(`Cannot read ${filePath} as an uncompressed UTF-8 RXNCONSO.RRF`, { cause });
  });
  if (conceptsByRxcui.size === 0) {
    throw new Error(
      `${filePath} has no row with SAB=RXNORM, SUPPRESS=N, CVF=${PRESCRIBABLE_CVF} and a TTY of ${IMPORTED_TERM_TYPES.join(', ')}`,
    );
  }
  return [...conceptsByRxcui.values()];
}
