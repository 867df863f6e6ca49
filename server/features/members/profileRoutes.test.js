import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('PATCH /me on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ heightCm: 175 });
  });

  test('keeps the fields that it is not sent', async () => {
    await member.patch('/me', { smoker: true });

    expect((await member.get('/me')).body).toMatchObject({ smoker: true, heightCm: 175 });
  });

  test('trims displayName', async () => {
    expect((await member.patch('/me', { displayName: ' Sam ' })).body.displayName).toBe('Sam');
  });

  test('keeps a completed profile complete when it is sent an earlier profileStep', async () => {
    const response = await member.patch('/me', { smoker: true, profileStep: 2 });

    expect(response.body).toMatchObject({ smoker: true, profileStep: 6 });
  });

  test('merges units with the stored choices', async () => {
    await member.patch('/me', { units: { weight: 'lb' } });

    const response = await member.patch('/me', { units: { glucose: 'mg/dL' } });

    expect(response.body.units).toEqual({ weight: 'lb', glucose: 'mg/dL' });
  });

  test.each([
    ['2009-01-08', 200],
    ['2009-01-09', 400],
    ['1916-01-09', 200],
    ['1916-01-08', 400],
  ])('on 8 January 2027, birthDate %s gets %d', async (birthDate, expectedStatus) => {
    expect((await member.patch('/me', { birthDate })).status).toBe(expectedStatus);
  });

  test.each([
    { role: 'coach' },
    { coachId: null },
    { email: 'other@example.com' },
    { heightCm: 99.9 },
    { heightCm: null },
    { displayName: '  ' },
    { displayName: 'a\0b' },
    { goals: [] },
    { timeZone: 'Mars/Olympus' },
    { units: { weight: 'stone' } },
  ])('refuses %j', async (changes) => {
    expect(await member.patch('/me', changes)).toMatchObject({
      status: 400,
      body: { code: 'validation_failed' },
    });
  });
});
