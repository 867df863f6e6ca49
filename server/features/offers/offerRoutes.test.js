import { addOffer } from '../../../dev/testing/offers.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);

  beforeAll(async () => {
    await addOffer(api, { id: 'fruit-box', validUntil: '2027-06-30' });
    await addOffer(api, { id: 'swim-pass', code: 'SWIM20', validUntil: '2027-01-31' });
  });

  async function listIds(member) {
    return (await member.get('/offers')).body.items.map((offer) => offer.id);
  }

  test('lists the first offer to end first', async () => {
    expect(await listIds(await api.createMember())).toEqual(['swim-pass', 'fruit-box']);
  });

  test('the list omits codes', async () => {
    const member = await api.createMember();

    const [offer] = (await member.get('/offers')).body.items;

    expect(Object.keys(offer)).toEqual(['id', 'partner', 'title', 'detail', 'validUntil']);
  });

  test('refuses the code of an unknown offer', async () => {
    const member = await api.createMember();

    expect((await member.get('/offers/unknown/code')).status).toBe(404);
  });

  describe.each([
    ['Pacific/Auckland', '2027-01-31T10:59:59Z', '2027-01-31T11:00:00Z'],
    ['Pacific/Honolulu', '2027-02-01T09:59:59Z', '2027-02-01T10:00:00Z'],
  ])('in %s', (timeZone, lastValidInstant, firstExpiredInstant) => {
    let member;

    beforeEach(async () => {
      member = await api.createMember({ timeZone });
    });

    test('lists an offer through its validUntil day', async () => {
      api.clock.setTime(lastValidInstant);

      expect(await listIds(member)).toContain('swim-pass');
    });

    test('reveals a code through its validUntil day', async () => {
      api.clock.setTime(lastValidInstant);

      expect((await member.get('/offers/swim-pass/code')).body).toEqual({ code: 'SWIM20' });
    });

    test('hides an offer after its validUntil day', async () => {
      api.clock.setTime(firstExpiredInstant);

      expect(await listIds(member)).toEqual(['fruit-box']);
    });

    test('refuses a code after its validUntil day', async () => {
      api.clock.setTime(firstExpiredInstant);

      expect((await member.get('/offers/swim-pass/code')).status).toBe(404);
    });
  });
});
