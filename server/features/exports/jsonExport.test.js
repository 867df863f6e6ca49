import { EXPORTED_TABLES } from './exportedTables.js';
import { putActivityDays } from '../../../dev/testing/activity.js';
import { createCoachedMember, sendMessage } from '../../../dev/testing/coaching.js';
import { createMemberWithAllRecords } from '../../../dev/testing/createMemberWithAllRecords.js';
import { uploadLabFile } from '../../../dev/testing/labs.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { addDays } from '../../../domain/dates.js';
import { hashSecret } from '../sessions/hashSecret.js';

const REASON_BY_EXCLUDED_TABLE = {
  sessions: 'Holds only token hashes and their expiry.',
};

const REASON_BY_EXCLUDED_COLUMN = {
  '*.member_id': 'Always equals member.id.',
  '*.sequence_number': 'A counter shared by all members, used only for ordering.',
  'activation_codes.code': 'A credential.',
  'lab_files.content': 'Up to 100 MB. GET /labs/:id/file returns each file.',
};

async function getExport(member) {
  return (await member.get('/me/export?format=json')).body;
}

describe.each(API_BACKENDS)('GET /me/export?format=json on %s', (backend) => {
  const api = setUpTestApi(backend);

  test("holds the member's profile and every kind of record", async () => {
    const { member } = await createMemberWithAllRecords(api);

    expect(await getExport(member)).toMatchObject({
      exportedAt: '2027-01-08T09:00:00.000Z',
      member: { email: member.email, birthDate: '1970-06-15', heightCm: 175 },
      medications: [{ rxcui: '161', name: 'acetaminophen' }],
      assessmentResponses: [{ kind: 'lifestyle' }],
      biometrics: expect.arrayContaining([
        expect.objectContaining({ type: 'glucose_mmol', value: 2.625 }),
      ]),
      alerts: [{ kind: 'low_glucose', resolvedAt: null }],
      scores: [{ localDate: '2027-01-08', lifestyle: 51 }],
      labResults: expect.arrayContaining([
        expect.objectContaining({ test: 'HbA1c', value: 6.125, unit: '%' }),
      ]),
      foodEntries: [{ dishName: 'Spaghetti bolognese', kcal: 400 }],
      privateDishes: [{ name: 'Allotment stew' }],
      activityDays: [{ date: '2025-03-04', exerciseMinutes: 30 }],
      checkIns: [{ sleep: 1, stress: 2, social: 3 }],
      enrolments: [{ status: 'active' }],
      taskTicks: [{ localDate: '2027-01-08' }],
      recommendations: [{ text: 'Confidential advice', done: false }],
      messages: expect.arrayContaining([expect.objectContaining({ body: 'Confidential answer' })]),
      accessLogEntries: [{ coachName: 'Casey Coach', dataKind: 'alerts' }],
    });
  });

  test('keeps the quotes, accents, emoji and line breaks of a message', async () => {
    const { coach, member } = await createCoachedMember(api);
    await sendMessage(coach, member, 'Well done "Zoë" 👏\nKeep going');

    const { messages } = await getExport(member);

    expect(messages).toMatchObject([{ body: 'Well done "Zoë" 👏\nKeep going' }]);
  });

  test("holds none of another member's records", async () => {
    await createMemberWithAllRecords(api);

    const { exportedAt, member, ...lists } = await getExport(await api.createMember());

    expect(Object.values(lists).flat()).toEqual([]);
  });

  test("holds no e-mail address but the member's", async () => {
    const { member } = await createMemberWithAllRecords(api);

    const text = JSON.stringify(await getExport(member));

    expect(text.match(/[\w-]+@[\w.]+/g)).toEqual([member.email]);
  });

  test('holds neither the session token nor its hash', async () => {
    const member = await api.createMember();

    const text = JSON.stringify(await getExport(member));

    expect(text).not.toContain(member.token);
    expect(text).not.toContain(hashSecret(member.token));
  });

  test('lists a lab PDF by name and size, without its content', async () => {
    const member = await api.createMember();
    const { fileId } = (await uploadLabFile(member)).body;

    expect((await getExport(member)).labFiles).toEqual([
      { id: fileId, fileName: 'report.pdf', byteCount: 1024 },
    ]);
  });

  test('holds each row once when a list spans several pages', async () => {
    const member = await api.createMember();
    const days = Array.from({ length: 350 }, (_, index) => ({
      date: addDays('2026-01-01', index),
      steps: 1000,
    }));
    for (const source of ['health_connect', 'healthkit', 'manual']) {
      await putActivityDays(member, source, days);
    }

    const ids = (await getExport(member)).activityDays.map(({ id }) => id);

    expect([ids.length, new Set(ids).size]).toEqual([1050, 1050]);
  });

  test('is the default format', async () => {
    const member = await api.createMember();

    expect((await member.get('/me/export')).body).toEqual(await getExport(member));
  });

  test('refuses an unknown format', async () => {
    const member = await api.createMember();

    expect((await member.get('/me/export?format=csv')).status).toBe(400);
  });

  test("refuses the member's coach", async () => {
    const { coach, member } = await createCoachedMember(api);

    expect((await coach.get(`/me/export?memberId=${member.id}`)).status).toBe(403);
  });
});

describe("the JSON export against PostgreSQL's catalogue", () => {
  const api = setUpTestApi();

  function toFieldName(columnName) {
    return columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  }

  async function listColumnNames(tableName) {
    const rows = await api.database.queryRows(
      `SELECT column_name AS name FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name = $1`,
      [tableName],
    );
    return rows.map(({ name }) => name);
  }

  test('every table with a member_id column is exported or has a reason not to be', async () => {
    const memberTables = await api.database.queryRows(
      `SELECT table_name AS name
       FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
       WHERE column_name = 'member_id' AND table_type = 'BASE TABLE'`,
    );
    const coveredNames = [
      ...Object.values(EXPORTED_TABLES).map(({ tableName }) => tableName),
      ...Object.keys(REASON_BY_EXCLUDED_TABLE),
    ];

    expect(coveredNames.sort()).toEqual(memberTables.map(({ name }) => name).sort());
  });

  test.each(Object.values(EXPORTED_TABLES))(
    'every column of $tableName is exported or has a reason not to be',
    async ({ tableName, fields }) => {
      const isExcluded = (name) =>
        `*.${name}` in REASON_BY_EXCLUDED_COLUMN ||
        `${tableName}.${name}` in REASON_BY_EXCLUDED_COLUMN;
      const columnNames = (await listColumnNames(tableName)).filter((name) => !isExcluded(name));

      expect(fields.toSorted()).toEqual(columnNames.map(toFieldName).sort());
    },
  );

  test('every column of members is exported', async () => {
    const { member } = await getExport(await api.createMember());
    const fields = (await listColumnNames('members')).map(toFieldName);

    expect(fields.filter((field) => !(field in member))).toEqual([]);
  });
});
