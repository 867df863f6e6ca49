import fc from 'fast-check';

const MALFORMED_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "';--", '__proto__', 'constructor'],
  ...['NaN', 'Infinity', '1e999', 'x'.repeat(5000)],
];
const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, Number.MIN_VALUE];
const DATES = ['1900-01-01', '2999-12-31', '2024-02-29', '2025-02-30', '0000-01-01', '9999-12-31'];
const TIMES = [
  ...['00:00:00Z', '23:59:59.999999999Z', '00:00:00+14:00', '23:59:59-12:00'],
  ...['00:00:00+23:59', '24:00:00Z', '23:59:60Z'],
];

const dateArbitrary = fc.constantFrom(...DATES);
const instantArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom(...TIMES))
  .map((parts) => parts.join('T'));
const cursorArbitrary = fc
  .tuple(
    fc.oneof(dateArbitrary, instantArbitrary),
    fc.constantFrom('0', '9'.repeat(15), '9'.repeat(30)),
  )
  .map((parts) => parts.join('_'));

const ARBITRARIES_BY_FORMAT = {
  uuid: fc.mixedCase(fc.uuid()),
  date: dateArbitrary,
  'date-time': instantArbitrary,
  'time-zone': fc.constantFrom('Pacific/Kiritimati', 'etc/gmt+12', '+05:30', 'Mars/Olympus'),
};

const anyValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], ['a', 'b'], ...EXTREME_NUMBERS),
  fc.constantFrom(...MALFORMED_TEXTS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates values of a field's own type, many of which pass validation and reach the handler. */
function buildSameTypeArbitrary({ path, schema }) {
  const { type, format, minimum = 0, maximum = 300, maxLength = 20 } = schema;
  if (path.at(-1) === 'cursor') {
    return cursorArbitrary;
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (type === 'number' || type === 'integer') {
    return fc.oneof(
      fc.constantFrom(minimum, maximum),
      fc.double({ min: minimum, max: maximum, noNaN: true }),
      fc.constantFrom(...EXTREME_NUMBERS),
    );
  }
  if (type === 'string') {
    return ARBITRARIES_BY_FORMAT[format] ?? fc.string({ unit: 'binary', maxLength, size: 'max' });
  }
  return anyValueArbitrary;
}

function listNestedFields(path, schema) {
  const children = schema?.items ? [[0, schema.items]] : Object.entries(schema?.properties ?? {});
  return children.flatMap(([key, childSchema]) => [
    { path: [...path, key], schema: childSchema },
    ...listNestedFields([...path, key], childSchema),
  ]);
}

/** Lists a { path, schema } for each input of route. A path is like ['body', 'days', 0, 'date']. */
export function listRequestFields({ method, schema }) {
  return [
    ...listNestedFields(['params'], schema.params),
    // Access control reads memberId even where a route declares no query.
    ...listNestedFields(['query'], schema.querystring ?? { properties: { memberId: {} } }),
    ...listNestedFields(['body'], schema.body),
    ...(method === 'GET' ? [] : [{ path: ['body'], schema: {} }]),
  ];
}

export function buildFieldArbitrary(field) {
  return fc.oneof(anyValueArbitrary, buildSameTypeArbitrary(field));
}

/** Returns a copy of container that holds value at path. */
export function replaceField(container, [key, ...remainingPath], value) {
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceField(copy[key], remainingPath, value);
  return copy;
}
