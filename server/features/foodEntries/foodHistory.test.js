import { addFoodEntry } from '../../../dev/testing/food.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ timeZone: 'America/New_York' });
  });

  describe('GET /food-entries', () => {
    test("gives a day's whole total on both sides of a page boundary", async () => {
      await addFoodEntry(member, { servings: 0.5, loggedAt: '2027-01-07T13:00:00Z' });
      await addFoodEntry(member, { servings: 1, loggedAt: '2027-01-07T18:00:00Z' });
      await addFoodEntry(member, { servings: 2, loggedAt: '2027-01-08T08:00:00Z' });

      const firstPage = await member.get('/food-entries?limit=2');
      const secondPage = await member.get(`/food-entries?cursor=${firstPage.body.nextCursor}`);

      expect(firstPage.body.items).toMatchObject([
        { kcal: 800, dayKcal: 800 },
        { kcal: 400, dayKcal: 600 },
      ]);
      expect(secondPage.body.items).toMatchObject([{ kcal: 200, dayKcal: 600 }]);
    });

    test("shows a coach only the assigned member's entries", async () => {
      const coach = await api.createCoach();
      const assignedMember = await api.createMember({ coachId: coach.id });
      await addFoodEntry(assignedMember);
      await addFoodEntry(member, { servings: 2 });

      const response = await coach.get(`/food-entries?memberId=${assignedMember.id}`);

      expect(response.body.items).toMatchObject([{ kcal: 400, dayKcal: 400 }]);
    });
  });

  describe('with 600 kcal at 23:50 and 400 kcal at 00:10 in New York', () => {
    beforeEach(async () => {
      await addFoodEntry(member, { servings: 1.5, loggedAt: '2027-01-08T04:50:00Z' });
      await addFoodEntry(member, { servings: 1, loggedAt: '2027-01-08T05:10:00Z' });
    });

    test('the kcal series has them on separate days', async () => {
      expect((await member.get('/series/kcal?dayCount=30')).body.items).toEqual([
        { date: '2027-01-07', value: 600 },
        { date: '2027-01-08', value: 400 },
      ]);
    });

    test("Home's kcalToday is 400", async () => {
      expect((await member.get('/home')).body.kcalToday).toBe(400);
    });
  });

  describe('GET /recent-dishes', () => {
    test('lists each dish once, newest first, with its latest servings', async () => {
      await addFoodEntry(member, { dishId: 'spaghetti-bolognese', servings: 1 });
      await addFoodEntry(member, { dishId: 'apple', servings: 2 });
      await addFoodEntry(member, { dishId: 'spaghetti-bolognese', servings: 1.5 });

      expect((await member.get('/recent-dishes')).body.items).toEqual([
        { dishId: 'spaghetti-bolognese', servings: 1.5 },
        { dishId: 'apple', servings: 2 },
      ]);
    });

    test('reads only the newest 100 entries', async () => {
      await addFoodEntry(member, { dishId: 'banana' });
      await Promise.all(
        Array.from({ length: 100 }, () => addFoodEntry(member, { dishId: 'apple' })),
      );

      expect((await member.get('/recent-dishes')).body.items).toEqual([
        { dishId: 'apple', servings: 1 },
      ]);
    });
  });
});
