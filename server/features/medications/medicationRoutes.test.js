import { randomUUID } from 'node:crypto';

import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

async function listMedicationNames(member) {
  return (await member.get('/medications')).body.items.map(({ name }) => name);
}

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  describe('GET /meds/search', () => {
    test('returns the exact match first', async () => {
      const { body } = await member.get('/meds/search?q=metformin');

      expect(body[0]).toEqual({ rxcui: '6809', name: 'metformin' });
    });

    test('names the synonym that matched', async () => {
      const { body } = await member.get('/meds/search?q=paracetamol');

      expect(body[0]).toEqual({
        rxcui: '161',
        name: 'acetaminophen',
        matchedSynonym: 'paracetamol',
      });
    });

    test('refuses a request without q', async () => {
      expect((await member.get('/meds/search')).status).toBe(400);
    });
  });

  describe('POST /medications', () => {
    test("returns the medication with the catalogue's name", async () => {
      const id = randomUUID();
      const { body } = await member.post('/medications', { id, rxcui: '6809' });

      expect(body).toEqual({
        id,
        memberId: member.id,
        rxcui: '6809',
        name: 'metformin',
        addedAt: '2027-01-08T09:00:00.000Z',
      });
    });

    test('stores one medication for an rxcui that is added twice', async () => {
      await member.post('/medications', { rxcui: '6809' });
      await member.post('/medications', { rxcui: '6809' });

      expect(await listMedicationNames(member)).toEqual(['metformin']);
    });

    test('stores the latest rxcui of an id that is sent twice', async () => {
      const id = randomUUID();
      await member.post('/medications', { id, rxcui: '6809' });
      await member.post('/medications', { id, rxcui: '161' });

      expect(await listMedicationNames(member)).toEqual(['acetaminophen']);
    });

    test('refuses an rxcui that is not in the catalogue', async () => {
      const { body } = await member.post('/medications', { rxcui: '99999999' });

      expect(body).toEqual({
        code: 'not_found',
        message: 'rxcui 99999999 is not in the medication catalogue',
      });
    });

    test.each(['', 'metformin', '68\u000009', 6809])('refuses the rxcui %j', async (rxcui) => {
      expect((await member.post('/medications', { rxcui })).status).toBe(400);
    });
  });

  describe('GET /medications', () => {
    test('lists the newest first', async () => {
      await member.post('/medications', { rxcui: '161' });
      await member.post('/medications', { rxcui: '6809' });

      expect(await listMedicationNames(member)).toEqual(['metformin', 'acetaminophen']);
    });
  });

  describe('DELETE /medications/:id', () => {
    test('removes the medication', async () => {
      const { body } = await member.post('/medications', { rxcui: '6809' });
      await member.delete(`/medications/${body.id}`);

      expect(await listMedicationNames(member)).toEqual([]);
    });

    test("returns 404 for another member's medication", async () => {
      const { body } = await member.post('/medications', { rxcui: '6809' });
      const otherMember = await api.createMember();

      expect((await otherMember.delete(`/medications/${body.id}`)).status).toBe(404);
    });
  });
});

describe('concurrent requests', () => {
  const api = setUpTestApi();

  test('that add one rxcui all return the same medication', async () => {
    const member = await api.createMember();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => member.post('/medications', { rxcui: '6809' })),
    );

    const [medication] = (await member.get('/medications')).body.items;
    expect(responses.map(({ body }) => body)).toEqual(Array(4).fill(medication));
  });
});
