import { createActivationCode } from '../../dev/testing/auth.js';
import { addLabResult, uploadLabFile } from '../../dev/testing/labs.js';
import { postReadings } from '../../dev/testing/readings.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();
let coach;
let assignedMember;

beforeEach(async () => {
  await api.database.queryRows('DELETE FROM members');
  coach = await api.createCoach();
  assignedMember = await api.createMember({ coachId: coach.id });
});

describe('unassigned_members', () => {
  const listRows = () => api.database.queryRows('SELECT * FROM admin.unassigned_members');

  test('omits coaches and assigned members', async () => {
    expect(await listRows()).toEqual([]);
  });

  test('lists a member with open alerts first', async () => {
    await api.createMember({ email: 'calm@example.com' });
    const member = await api.createMember({ email: 'urgent@example.com' });
    await postReadings(member, { systolic: 190, glucose_mmol: 3.5 });

    expect(await listRows()).toMatchObject([
      { email: 'urgent@example.com', open_alert_kinds: ['high_blood_pressure', 'low_glucose'] },
      { email: 'calm@example.com', open_alert_kinds: [] },
    ]);
  });

  test('does not count a resolved alert', async () => {
    await postReadings(await api.createMember(), { systolic: 190 });
    await api.database.queryRows('UPDATE alerts SET resolved_at = created_at');

    expect(await listRows()).toMatchObject([{ open_alert_count: 0 }]);
  });
});

describe('coach_workload', () => {
  // A second coach without members must have a row of zeros.
  beforeEach(() => api.createCoach());

  async function listCounts(columnName) {
    const rows = await api.database.queryRows('SELECT * FROM admin.coach_workload');
    return rows.map((row) => row[columnName]);
  }

  test('counts members', async () => {
    expect(await listCounts('member_count')).toEqual([1, 0]);
  });

  test('counts open alerts', async () => {
    await postReadings(assignedMember, { systolic: 190, glucose_mmol: 3.5 });

    expect(await listCounts('open_alert_count')).toEqual([2, 0]);
  });

  test('counts unread messages from members only', async () => {
    await coach.post(`/messages?memberId=${assignedMember.id}`, { body: 'How are you?' });
    await assignedMember.post('/messages', { body: 'Fine' });

    expect(await listCounts('unread_message_count')).toEqual([1, 0]);
  });

  test('counts uploaded lab reports, not typed results', async () => {
    await uploadLabFile(assignedMember);
    await addLabResult(assignedMember, 'HbA1c', 6, '%', { takenAt: '2027-01-05' });

    expect(await listCounts('unreviewed_lab_count')).toEqual([1, 0]);
  });

  test('counts the activation codes that can still be used', async () => {
    await createActivationCode(api, { coachId: coach.id });
    await createActivationCode(api, { coachId: coach.id, expiresAt: '2020-01-01T00:00:00Z' });

    expect(await listCounts('unused_code_count')).toEqual([1, 0]);
  });
});
