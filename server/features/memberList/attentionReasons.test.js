import { addActivity } from '../../../dev/testing/activity.js';
import { postAssessment } from '../../../dev/testing/assessments.js';
import { joinProgramme, sendMessage } from '../../../dev/testing/coaching.js';
import { addFoodEntry } from '../../../dev/testing/food.js';
import { addLabResult, uploadLabFile } from '../../../dev/testing/labs.js';
import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('GET /members on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;

  async function addMember(displayName, { membershipDayCount = 0 } = {}) {
    api.clock.advanceTime(-membershipDayCount * DAY_MS);
    const member = await api.createMember({ coachId: coach.id, displayName });
    api.clock.advanceTime(membershipDayCount * DAY_MS);
    return member;
  }

  const getList = async (query) => (await coach.get('/members', { query })).body;
  const getFirstItem = async () => (await getList()).items[0];
  const listNames = async (query) => (await getList(query)).items.map((item) => item.displayName);

  beforeEach(async () => {
    coach = await api.createCoach();
  });

  describe('with a member in each state', () => {
    beforeEach(async () => {
      await addMember('Active');
      await addMember('Inactive', { membershipDayCount: 20 });
      await uploadLabFile(await addMember('Lab'));
      const unreadMember = await addMember('Unread');
      await sendMessage(unreadMember, unreadMember, 'Hello');
      const urgentMember = await addMember('Urgent and unread');
      await addReading(urgentMember, 'systolic', 190);
      await sendMessage(urgentMember, urgentMember, 'Hello');
    });

    test('orders by alerts, unread messages, labs to review, then inactivity', async () => {
      expect(await listNames()).toEqual([
        'Urgent and unread',
        'Unread',
        'Lab',
        'Inactive',
        'Active',
      ]);
    });

    test.each([
      ['alerts', ['Urgent and unread']],
      ['unread', ['Urgent and unread', 'Unread']],
      ['labs', ['Lab']],
      ['inactive', ['Inactive']],
    ])('with filter %s lists %j', async (filter, expectedNames) => {
      expect(await listNames({ filter })).toEqual(expectedNames);
    });

    test('counts the members of each filter, beyond the page', async () => {
      expect((await getList({ filter: 'labs', limit: 1 })).counts).toEqual({
        all: 5,
        needingAttention: 4,
        alerts: 1,
        unread: 2,
        labs: 1,
        inactive: 1,
      });
    });
  });

  test('puts the longest wait first within a reason', async () => {
    for (const member of [await addMember('Zoe'), await addMember('Ada')]) {
      await sendMessage(member, member, 'Hello');
      api.clock.advanceTime(MINUTE_MS);
    }

    expect(await listNames()).toEqual(['Zoe', 'Ada']);
  });

  test('orders members without a reason by name, ignoring case', async () => {
    await Promise.all(['Cy', 'bo', 'Ada'].map((name) => addMember(name)));

    expect(await listNames()).toEqual(['Ada', 'bo', 'Cy']);
  });

  test("gives an open alert's reading", async () => {
    await postReadings(await addMember('Ada'), { systolic: 184, diastolic: 112 });

    expect((await getFirstItem()).openAlerts).toMatchObject([
      { readings: [{ value: 184, diastolic: { value: 112 } }] },
    ]);
  });

  test("gives the count and first time of the member's unread messages", async () => {
    const member = await addMember('Ada');
    for (const sender of [coach, member, member]) {
      await sendMessage(sender, member, 'Hello');
      api.clock.advanceTime(MINUTE_MS);
    }

    expect(await getFirstItem()).toMatchObject({
      unreadMessageCount: 2,
      unreadSince: '2027-01-08T09:01:00.000Z',
    });
  });

  test('gives no reason for a resolved alert', async () => {
    const member = await addMember('Ada');
    await addReading(member, 'systolic', 190);
    const [alert] = (await getFirstItem()).openAlerts;

    await coach.post(`/alerts/${alert.id}/resolve?memberId=${member.id}`);

    expect((await getFirstItem()).reasons).toEqual([]);
  });

  test('gives no reason for a read message', async () => {
    const member = await addMember('Ada');
    await sendMessage(member, member, 'Hello');

    await coach.post(`/messages/read?memberId=${member.id}`);

    expect((await getFirstItem()).reasons).toEqual([]);
  });

  test('gives no reason for a reviewed lab report', async () => {
    const member = await addMember('Ada');
    const report = (await uploadLabFile(member)).body;

    await coach.post(`/labs/${report.id}/review?memberId=${member.id}`);

    expect((await getFirstItem()).reasons).toEqual([]);
  });

  describe('inactivity', () => {
    test.each([
      [13, []],
      [14, ['inactive']],
    ])('for %d days since joining gives the reasons %j', async (dayCount, expectedReasons) => {
      await addMember('Ada', { membershipDayCount: dayCount });

      expect((await getFirstItem()).reasons).toEqual(expectedReasons);
    });

    test('dates from the latest entry', async () => {
      const member = await addMember('Ada', { membershipDayCount: 30 });
      await addFoodEntry(member, { loggedAt: '2026-12-20T08:00:00Z' });
      await addReading(member, 'weight_kg', 80, { measuredAt: '2026-12-23T08:00:00Z' });

      expect((await getFirstItem()).inactiveSince).toBe('2026-12-23T08:00:00.000Z');
    });

    test.each([
      ['a reading', (member) => addReading(member, 'resting_hr', 60)],
      ['a food entry', (member) => addFoodEntry(member)],
      ['an activity day', (member) => addActivity(member, 'manual', { steps: 4000 })],
      ['a check-in', (member) => member.put('/check-ins', { sleep: 2, stress: 2, social: 2 })],
      ['a task tick', (member) => joinProgramme(member, 'move-more', 1)],
      ['a questionnaire', (member) => postAssessment(member, 'lifestyle', 2)],
      ['a message', (member) => sendMessage(member, member, 'Hello')],
      ['a lab result', (member) => addLabResult(member, 'Ferritin', 80, 'µg/L')],
    ])('ends with %s', async (description, addEntry) => {
      await addEntry(await addMember('Ada', { membershipDayCount: 30 }));

      expect((await getFirstItem()).inactiveSince).toBeNull();
    });

    test("continues after the coach's message", async () => {
      await sendMessage(coach, await addMember('Ada', { membershipDayCount: 30 }), 'Hello');

      expect((await getFirstItem()).reasons).toEqual(['inactive']);
    });
  });
});
