import { createCoachedMember } from '../../../dev/testing/coaching.js';
import { assignCoach, listOpenAlerts } from '../../../dev/testing/coachMode.js';
import { addLabResult } from '../../../dev/testing/labs.js';
import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { repeatConcurrently } from '../../../dev/testing/repeatCalls.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { MINUTE_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  async function listAlertKinds() {
    return (await listOpenAlerts(coach, member)).map((alert) => alert.kind);
  }

  function resolveAlert(alert, memberId = member.id) {
    return coach.post(`/alerts/${alert.id}/resolve?memberId=${memberId}`);
  }

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api));
  });

  describe('saving a reading', () => {
    test.each([
      ['systolic', 180, ['high_blood_pressure']],
      ['systolic', 179, []],
      ['glucose_mmol', 3.8, ['low_glucose']],
      ['glucose_mmol', 13.9, ['high_glucose']],
    ])('of %s %d opens the alerts %j', async (type, value, expectedKinds) => {
      await addReading(member, type, value);

      expect(await listAlertKinds()).toEqual(expectedKinds);
    });

    test.each([
      ['just under 24 hours', '2027-01-07T09:00:01Z', 1],
      ['24 hours', '2027-01-07T09:00:00Z', 0],
    ])('that is %s old (%s) opens %d alerts', async (age, measuredAt, expectedCount) => {
      await addReading(member, 'systolic', 190, { measuredAt });

      expect(await listAlertKinds()).toHaveLength(expectedCount);
    });

    test('succeeds when the e-mail to the coach fails', async () => {
      jest.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is unavailable'));

      expect((await postReadings(member, { systolic: 190 })).status).toBe(200);
    });

    test('without a coach opens an alert for the coach who is assigned later', async () => {
      const newMember = await api.createMember();
      await addReading(newMember, 'systolic', 190);

      await assignCoach(api, newMember, coach);

      expect(await listOpenAlerts(coach, newMember)).toHaveLength(1);
    });
  });

  describe('GET /alerts', () => {
    test.each([
      [184, 112],
      [170, 125],
      [190, 125],
    ])('gives the blood pressure %d/%d as one reading', async (systolic, diastolic) => {
      await postReadings(member, { systolic, diastolic });

      const [alert] = await listOpenAlerts(coach, member);

      expect(alert.readings).toEqual([
        {
          type: 'systolic',
          value: systolic,
          diastolic: { value: diastolic },
          measuredAt: '2027-01-08T09:00:00.000Z',
        },
      ]);
    });

    test('gives the latest five readings, newest first', async () => {
      for (const value of [14, 15, 16, 17, 18, 19]) {
        await addReading(member, 'glucose_mmol', value);
        api.clock.advanceTime(MINUTE_MS);
      }

      const [alert] = await listOpenAlerts(coach, member);

      expect(alert.readings.map((reading) => reading.value)).toEqual([19, 18, 17, 16, 15]);
    });

    test('omits the alert of a deleted lab result', async () => {
      const { id } = await addLabResult(member, 'Glucose', 18, 'mmol/L');

      await member.delete(`/labs/${id}`);

      expect(await listAlertKinds()).toEqual([]);
    });
  });

  describe('an open alert', () => {
    let reading;
    let alert;

    beforeEach(async () => {
      reading = await addReading(member, 'systolic', 190);
      [alert] = await listOpenAlerts(coach, member);
    });

    test('has sent the coach one e-mail with no health content', () => {
      expect(api.mailer.sentMails).toEqual([
        {
          to: coach.email,
          subject: 'A Fourfold member needs your attention',
          text: 'One of your members has a new alert. Open Fourfold to see it.',
        },
      ]);
    });

    test('takes further urgent readings of its kind', async () => {
      await addReading(member, 'systolic', 200);

      expect(await listOpenAlerts(coach, member)).toMatchObject([
        { id: alert.id, readings: [{ value: 200 }, { value: 190 }] },
      ]);
    });

    test('sends no e-mail for a further reading of its kind', async () => {
      await addReading(member, 'systolic', 200);

      expect(api.mailer.sentMails).toHaveLength(1);
    });

    test('does not suppress the e-mail for an alert of another kind', async () => {
      await addReading(member, 'glucose_mmol', 3);

      expect(api.mailer.sentMails).toHaveLength(2);
    });

    test('is withdrawn when its reading is corrected', async () => {
      await member.patch(`/biometrics/${reading.id}`, { value: 119 });

      expect(await listAlertKinds()).toEqual([]);
    });

    test('is withdrawn when its reading is deleted', async () => {
      await member.delete(`/biometrics/${reading.id}`);

      expect(await listAlertKinds()).toEqual([]);
    });

    test('stays open when one of two readings is deleted', async () => {
      await addReading(member, 'systolic', 200);

      await member.delete(`/biometrics/${reading.id}`);

      expect(await listAlertKinds()).toEqual(['high_blood_pressure']);
    });

    test('is no longer listed once resolved', async () => {
      await resolveAlert(alert);

      expect(await listAlertKinds()).toEqual([]);
    });

    test('keeps its first resolvedAt when resolved twice', async () => {
      await resolveAlert(alert);
      api.clock.advanceTime(MINUTE_MS);

      expect((await resolveAlert(alert)).body.resolvedAt).toBe('2027-01-08T09:00:00.000Z');
    });

    test("cannot be resolved under another member's memberId", async () => {
      const otherMember = await api.createMember({ coachId: coach.id });

      expect((await resolveAlert(alert, otherMember.id)).status).toBe(404);
    });

    test('is not reopened by resending its reading after resolution', async () => {
      await resolveAlert(alert);

      await addReading(member, 'systolic', 190, { id: reading.id });

      expect(await listAlertKinds()).toEqual([]);
    });

    test('is followed by a new alert for a new reading after resolution', async () => {
      await resolveAlert(alert);

      await addReading(member, 'systolic', 200);

      expect(await listOpenAlerts(coach, member)).toMatchObject([{ readings: [{ value: 200 }] }]);
    });
  });
});

describe('with concurrent requests', () => {
  const api = setUpTestApi();

  test('five urgent readings send one e-mail', async () => {
    const { member } = await createCoachedMember(api);

    await repeatConcurrently(5, () => addReading(member, 'systolic', 190));

    expect(api.mailer.sentMails).toHaveLength(1);
  });
});
