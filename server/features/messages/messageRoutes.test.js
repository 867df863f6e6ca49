import { randomUUID } from 'node:crypto';

import {
  createCoachedMember,
  listMessageBodies,
  listMessages,
  sendMessage,
} from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';

const NOW = '2027-01-08T09:00:00.000Z';

async function listReadTimes(member) {
  return (await listMessages(member)).map((message) => message.readAt);
}

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api));
  });

  describe('POST /messages', () => {
    test("returns a coach's message, unread", async () => {
      expect(await sendMessage(coach, member, 'Hello')).toEqual({
        id: expect.any(String),
        memberId: member.id,
        senderId: coach.id,
        body: 'Hello',
        sentAt: NOW,
        readAt: null,
      });
    });

    test('<script>, SQL and emoji arrive as typed', async () => {
      const body = ` <script>alert("hi")</script>\n'); DROP TABLE messages; -- 👩🏽‍⚕️🎉 `;
      await sendMessage(member, member, body);

      expect((await coach.get(`/messages?memberId=${member.id}`)).body.items[0].body).toBe(body);
    });

    test.each([
      ['2,000 letters', 200, 'a'.repeat(2000)],
      ['2,000 emoji', 200, '🎉'.repeat(2000)],
      ['2,001 letters', 400, 'a'.repeat(2001)],
      ['2,001 emoji', 400, '🎉'.repeat(2001)],
      ['white space', 400, ' \n'],
      ['a NUL character', 400, 'a\0'],
    ])('a body of %s gets %i', async (description, expectedStatus, body) => {
      expect((await member.post('/messages', { body })).status).toBe(expectedStatus);
    });

    test('a resent id keeps its first text', async () => {
      const id = randomUUID();
      await member.post('/messages', { id, body: 'First' });

      const response = await member.post('/messages', { id, body: 'Second' });

      expect(response.body.body).toBe('First');
      expect(await listMessageBodies(member)).toEqual(['First']);
    });

    test("refuses the id of another sender's message", async () => {
      const { id } = await sendMessage(coach, member, 'Hello');

      expect((await member.post('/messages', { id, body: 'Hi' })).status).toBe(400);
    });

    test('refuses a senderId', async () => {
      expect((await member.post('/messages', { body: 'Hi', senderId: coach.id })).status).toBe(400);
    });
  });

  describe('GET /messages', () => {
    test('pages through messages with equal sentAt, newest first', async () => {
      for (const body of ['One', 'Two', 'Three']) {
        await sendMessage(member, member, body);
      }

      const firstPage = (await member.get('/messages?limit=2')).body;
      const secondPage = (await member.get(`/messages?cursor=${firstPage.nextCursor}`)).body;

      expect(firstPage.items).toMatchObject([{ body: 'Three' }, { body: 'Two' }]);
      expect(secondPage).toMatchObject({ items: [{ body: 'One' }], nextCursor: null });
    });

    test('names the current coach', async () => {
      expect((await member.get('/messages')).body).toMatchObject({
        coachId: coach.id,
        coachName: 'Casey Coach',
      });
    });
  });

  describe('POST /messages/read', () => {
    beforeEach(async () => {
      await sendMessage(member, member, 'Question');
      await sendMessage(coach, member, 'Answer');
    });

    test("by the member marks only the coach's messages", async () => {
      await member.post('/messages/read');

      expect(await listReadTimes(member)).toEqual([NOW, null]);
    });

    test("by the coach marks only the member's messages", async () => {
      await coach.post(`/messages/read?memberId=${member.id}`, {});

      expect(await listReadTimes(member)).toEqual([null, NOW]);
    });

    test('leaves a message after throughMessageId unread', async () => {
      const [answer] = await listMessages(member);
      await sendMessage(coach, member, 'One more thing');

      await member.post('/messages/read', { throughMessageId: answer.id });

      expect(await listReadTimes(member)).toEqual([null, NOW, null]);
    });

    test('keeps the first readAt', async () => {
      await member.post('/messages/read');
      api.clock.advanceTime(HOUR_MS);

      await member.post('/messages/read');

      expect(await listReadTimes(member)).toEqual([NOW, null]);
    });

    test('answers 404 for an unknown throughMessageId', async () => {
      const response = await member.post('/messages/read', { throughMessageId: randomUUID() });

      expect(response.status).toBe(404);
    });

    test("lowers Home's unreadMessageCount from 1 to 0", async () => {
      expect((await member.get('/home')).body.unreadMessageCount).toBe(1);

      await member.post('/messages/read');

      expect((await member.get('/home')).body.unreadMessageCount).toBe(0);
    });
  });

  describe('the e-mail notice', () => {
    test('goes to the member without the text of the message', async () => {
      await sendMessage(coach, member, 'Your glucose is improving');

      expect(api.mailer.sentMails).toEqual([
        {
          to: member.email,
          subject: 'You have a new message in Fourfold',
          text: expect.not.stringContaining('glucose'),
        },
      ]);
    });

    test.each([
      [DAY_MS - 1, 1],
      [DAY_MS, 2],
    ])('for two messages %i ms apart is sent %i times', async (intervalMs, expectedCount) => {
      await sendMessage(coach, member, 'One');
      api.clock.advanceTime(intervalMs);
      await sendMessage(coach, member, 'Two');

      expect(api.mailer.sentMails).toHaveLength(expectedCount);
    });

    test('is sent once for simultaneous messages', async () => {
      await Promise.all(['One', 'Two', 'Three'].map((body) => sendMessage(coach, member, body)));

      expect(api.mailer.sentMails).toHaveLength(1);
    });

    test('is not sent when messageEmailsEnabled is false', async () => {
      await member.patch('/me', { messageEmailsEnabled: false });
      await sendMessage(coach, member, 'Hello');

      expect(api.mailer.sentMails).toEqual([]);
    });

    test("is not sent for the member's own message", async () => {
      await sendMessage(member, member, 'Hello');

      expect(api.mailer.sentMails).toEqual([]);
    });

    test('can fail without failing the send', async () => {
      jest.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is unavailable'));

      const response = await coach.post(`/messages?memberId=${member.id}`, { body: 'Hello' });

      expect(response.status).toBe(200);
    });
  });
});

describe('after a reassignment', () => {
  const api = setUpTestApi();
  let coach;
  let member;
  let newCoach;

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api));
    newCoach = await api.createCoach();
    await sendMessage(coach, member, 'Goodbye');
    await api.database.queryRows('UPDATE members SET coach_id = $2 WHERE id = $1', [
      member.id,
      newCoach.id,
    ]);
  });

  test('the former coach cannot read the thread', async () => {
    expect((await coach.get(`/messages?memberId=${member.id}`)).status).toBe(404);
  });

  test('the new coach sees the thread', async () => {
    const response = await newCoach.get(`/messages?memberId=${member.id}`);

    expect(response.body.items).toMatchObject([{ body: 'Goodbye' }]);
  });

  test("the new coach does not mark the former coach's messages as read", async () => {
    await newCoach.post(`/messages/read?memberId=${member.id}`);

    expect(await listReadTimes(member)).toEqual([null]);
  });
});
