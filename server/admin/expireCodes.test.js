import { callAdmin } from '../../dev/testing/adminConsole.js';
import {
  createActivationCode,
  createAuthClient,
  generateEmailAddress,
} from '../../dev/testing/auth.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();

describe('expire_activation_code', () => {
  test('makes activation answer code_expired, given the code in lower case', async () => {
    const code = await createActivationCode(api);
    await callAdmin(api, 'expire_activation_code', { code: code.toLowerCase() });

    const response = await createAuthClient(api).requestActivation(code, generateEmailAddress());

    expect(response.body.code).toBe('code_expired');
  });

  test('refuses a used code', async () => {
    const code = await createActivationCode(api, { status: 'used' });

    await expect(callAdmin(api, 'expire_activation_code', { code })).rejects.toThrow(
      `code must be an unused activation code, received '${code}'`,
    );
  });
});

describe('expire_cohort_codes', () => {
  test('expires only the unused codes of that cohort', async () => {
    await callAdmin(api, 'issue_activation_codes', { count: 1, cohort: 'autumn' });
    const [{ code }] = await callAdmin(api, 'issue_activation_codes', {
      count: 2,
      cohort: 'spring',
    });
    await api.database.queryRows("UPDATE activation_codes SET status = 'used' WHERE code = $1", [
      code,
    ]);

    await callAdmin(api, 'expire_cohort_codes', { cohort: 'spring' });

    expect(
      await api.database.queryRows(
        'SELECT cohort, status FROM activation_codes WHERE cohort IS NOT NULL ORDER BY 1, 2',
      ),
    ).toEqual([
      { cohort: 'autumn', status: 'issued' },
      { cohort: 'spring', status: 'expired' },
      { cohort: 'spring', status: 'used' },
    ]);
  });

  test('refuses an unknown cohort', async () => {
    await expect(callAdmin(api, 'expire_cohort_codes', { cohort: 'sprnig' })).rejects.toThrow(
      "received 'sprnig'",
    );
  });
});
