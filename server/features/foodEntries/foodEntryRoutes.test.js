import { randomUUID } from 'node:crypto';

import {
  addFoodEntry,
  addPrivateDish,
  listFoodEntries,
  postFoodEntry,
} from '../../../dev/testing/food.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  describe('POST /food-entries', () => {
    test("returns the entry with its kcal and the dish's figures", async () => {
      expect(await addFoodEntry(member, { servings: 1.5 })).toEqual({
        id: expect.any(String),
        memberId: member.id,
        meal: 'lunch',
        dishId: 'spaghetti-bolognese',
        dishName: 'Spaghetti bolognese',
        servingLabel: '1 plate',
        servingGrams: 320,
        kcalPerServing: 400,
        nutrientsPerServing: {
          proteinGrams: 18.8,
          carbohydrateGrams: 61.3,
          fibreGrams: 5.1,
          sodiumMilligrams: 637,
        },
        servings: 1.5,
        kcal: 600,
        loggedAt: '2027-01-08T09:00:00.000Z',
        localDate: '2027-01-08',
      });
    });

    test('stores 212 kcal for 1.5 servings of 141.1 kcal', async () => {
      const dish = await addPrivateDish(member, { kcalPerServing: 141.1 });

      expect((await addFoodEntry(member, { dishId: dish.id, servings: 1.5 })).kcal).toBe(212);
    });

    test.each([
      [{ servings: 0.25 }, 200],
      [{ servings: 2 }, 200],
      [{ servings: 0.24 }, 400],
      [{ servings: 2.01 }, 400],
      [{ servings: null }, 400],
      [{ meal: 'brunch' }, 400],
      [{ kcal: 1 }, 400],
      [{ loggedAt: '2027-01-08T09:05:00Z' }, 200],
      [{ loggedAt: '2027-01-08T09:05:01Z' }, 400],
      [{ dishId: 'unknown-dish' }, 404],
    ])('answers %j with %d', async (fields, expectedStatus) => {
      expect((await postFoodEntry(member, fields)).status).toBe(expectedStatus);
    });

    test('stores the latest servings of an id that is sent twice', async () => {
      const { id } = await addFoodEntry(member, { servings: 1 });
      await addFoodEntry(member, { id, servings: 2 });

      expect(await listFoodEntries(member)).toMatchObject([{ servings: 2, kcal: 800 }]);
    });

    test('stores one entry for concurrent requests with the same id', async () => {
      const id = randomUUID();
      await Promise.all([addFoodEntry(member, { id }), addFoodEntry(member, { id })]);

      expect(await listFoodEntries(member)).toHaveLength(1);
    });

    test("leaves another member's entry with the same id unchanged", async () => {
      const { id } = await addFoodEntry(member);
      await addFoodEntry(await api.createMember(), { id, servings: 2 });

      expect(await listFoodEntries(member)).toMatchObject([{ kcal: 400 }]);
    });

    test("accepts a private dish's id in upper case", async () => {
      const dish = await addPrivateDish(member);

      expect((await addFoodEntry(member, { dishId: dish.id.toUpperCase() })).dishId).toBe(dish.id);
    });

    test("refuses another member's private dish", async () => {
      const dish = await addPrivateDish(await api.createMember());

      expect((await postFoodEntry(member, { dishId: dish.id })).status).toBe(404);
    });
  });

  describe('PATCH /food-entries/:id', () => {
    async function correctEntry(id, changes) {
      return (await member.patch(`/food-entries/${id}`, changes)).body;
    }

    test('recalculates kcal from new servings', async () => {
      const { id } = await addFoodEntry(member);

      expect((await correctEntry(id, { servings: 0.5 })).kcal).toBe(200);
    });

    test('takes the figures of a new dishId', async () => {
      const { id } = await addFoodEntry(member);
      const dish = await addPrivateDish(member, { name: 'Broth', kcalPerServing: 90 });

      expect(await correctEntry(id, { dishId: dish.id })).toMatchObject({
        dishName: 'Broth',
        kcal: 90,
      });
    });

    test('moves the entry to the day of a new loggedAt', async () => {
      const { id } = await addFoodEntry(member);

      const entry = await correctEntry(id, { loggedAt: '2027-01-02T12:00:00Z' });

      expect(entry.localDate).toBe('2027-01-02');
    });

    test('keeps the day of an entry that is corrected from another time zone', async () => {
      const { id } = await addFoodEntry(member, { loggedAt: '2027-01-08T01:00:00Z' });
      await member.patch('/me', { timeZone: 'America/New_York' });

      expect((await correctEntry(id, { servings: 2 })).localDate).toBe('2027-01-08');
    });

    test('keeps the figures of a private dish that was since edited', async () => {
      const dish = await addPrivateDish(member, { kcalPerServing: 100 });
      const { id } = await addFoodEntry(member, { dishId: dish.id });
      await addPrivateDish(member, { id: dish.id, kcalPerServing: 999 });

      expect((await correctEntry(id, { servings: 2 })).kcal).toBe(200);
    });

    test('keeps the figures of a private dish that was since deleted', async () => {
      const dish = await addPrivateDish(member, { kcalPerServing: 100 });
      const { id } = await addFoodEntry(member, { dishId: dish.id });
      await member.delete(`/private-dishes/${dish.id}`);

      expect((await correctEntry(id, { servings: 2 })).kcal).toBe(200);
    });

    test("does not find another member's entry", async () => {
      const { id } = await addFoodEntry(await api.createMember());

      expect((await correctEntry(id, { servings: 2 })).code).toBe('not_found');
    });
  });

  describe('DELETE /food-entries/:id', () => {
    test('removes the entry', async () => {
      const { id } = await addFoodEntry(member);
      await member.delete(`/food-entries/${id}`);

      expect(await listFoodEntries(member)).toEqual([]);
    });

    test("does not find another member's entry", async () => {
      const { id } = await addFoodEntry(await api.createMember());

      expect((await member.delete(`/food-entries/${id}`)).status).toBe(404);
    });
  });
});
