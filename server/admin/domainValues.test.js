import { callAdmin, PIEROGI, publishCuisineCard } from '../../dev/testing/adminConsole.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';
import { SCORE_FACTORS } from '../../domain/articles.js';
import { isEmailAddress, normalizeActivationCode, normalizeEmail } from '../../domain/auth.js';
import { BIOMETRIC_TYPES } from '../../domain/biometrics.js';
import { DISH_FIGURES, MAX_DISH_NAME_LENGTH } from '../../domain/food.js';
import { CONDITIONS, MAX_DISPLAY_NAME_LENGTH, PILLARS } from '../../domain/profile.js';
import {
  WEEKLY_EXERCISE_TARGET_MINUTES,
  WEIGHT_LOSS_TARGET_RATIO,
} from '../../domain/thresholds.js';

const api = setUpTestApi();

async function selectValue(expression, values) {
  return (await api.database.queryRow(`SELECT (${expression}) AS value`, values)).value;
}

test.each([
  ['admin_internal.list_conditions()', CONDITIONS],
  ['admin_internal.list_score_factors()', SCORE_FACTORS],
  ['admin_internal.list_biometric_types()', BIOMETRIC_TYPES],
  ['enum_range(NULL::pillar)::text[]', PILLARS],
  ['SELECT weight_loss_ratio FROM admin_internal.outcome_thresholds', WEIGHT_LOSS_TARGET_RATIO],
  [
    'SELECT weekly_exercise_minutes FROM admin_internal.outcome_thresholds',
    WEEKLY_EXERCISE_TARGET_MINUTES,
  ],
])('%s equals its value in domain/', async (expression, domainValue) => {
  expect(await selectValue(expression)).toEqual(domainValue);
});

test.each([
  "o'neil+app@mail.example.com",
  'two words@example.com',
  'double..dot@example.com',
  'zoë@example.com',
  'name@example',
  `${'a'.repeat(243)}@example.com`,
])('is_email_address agrees with domain/ on %s', async (email) => {
  expect(await selectValue('admin_internal.is_email_address($1)', [email])).toBe(
    isEmailAddress(email),
  );
});

test.each([
  ['normalize_email', '\t Pat@Example.COM\u00a0\n', normalizeEmail],
  ['normalize_activation_code', ' abcde–fgh-2\u00a03 ', normalizeActivationCode],
])('%s agrees with domain/', async (functionName, text, normalizeText) => {
  expect(await selectValue(`admin_internal.${functionName}($1)`, [text])).toBe(normalizeText(text));
});

test.each(Object.entries(DISH_FIGURES))('%s has the limits in domain/', async (key, { limits }) => {
  await expect(publishCuisineCard(api, { dishes: [{ ...PIEROGI, [key]: -1 }] })).rejects.toThrow(
    `must be from ${limits.min} to ${limits.max},`,
  );
});

test('a dish name has the length limit in domain/', async () => {
  await expect(publishCuisineCard(api, { dishes: [{ ...PIEROGI, name: '' }] })).rejects.toThrow(
    `at most ${MAX_DISH_NAME_LENGTH} characters`,
  );
});

test('display_name has the length limit in domain/', async () => {
  await expect(
    callAdmin(api, 'create_coach', { email: 'coach@example.com', display_name: '' }),
  ).rejects.toThrow(`at most ${MAX_DISPLAY_NAME_LENGTH} characters`);
});
