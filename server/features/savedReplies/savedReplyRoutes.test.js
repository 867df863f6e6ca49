import { listSavedReplyTexts } from '../../../dev/testing/coachMode.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('saved replies on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let reply;

  beforeEach(async () => {
    coach = await api.createCoach();
    reply = (await coach.post('/saved-replies', { text: 'Well done!' })).body;
  });

  test('are listed newest first', async () => {
    await coach.post('/saved-replies', { text: 'How was your week?' });

    expect(await listSavedReplyTexts(coach)).toEqual(['How was your week?', 'Well done!']);
  });

  test('take the latest text of an id that is sent twice', async () => {
    await coach.post('/saved-replies', { id: reply.id, text: 'Very well done!' });

    expect(await listSavedReplyTexts(coach)).toEqual(['Very well done!']);
  });

  test('can be deleted', async () => {
    await coach.delete(`/saved-replies/${reply.id}`);

    expect(await listSavedReplyTexts(coach)).toEqual([]);
  });

  test('are not listed for another coach', async () => {
    expect(await listSavedReplyTexts(await api.createCoach())).toEqual([]);
  });

  test('cannot be deleted by another coach', async () => {
    const otherCoach = await api.createCoach();

    expect((await otherCoach.delete(`/saved-replies/${reply.id}`)).status).toBe(404);
  });

  test.each([
    ['blank text', ' '],
    ['2,001 characters', 'a'.repeat(2001)],
  ])('refuse %s', async (description, text) => {
    expect((await coach.post('/saved-replies', { text })).status).toBe(400);
  });
});
