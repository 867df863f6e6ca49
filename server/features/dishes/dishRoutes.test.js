import { addPrivateDish, listPrivateDishes, postPrivateDish } from '../../../dev/testing/food.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  describe('GET /cuisine-cards', () => {
    const listCards = async () => (await member.get('/cuisine-cards')).body.items;

    test('has at least 12 cards and 300 dishes', async () => {
      const cards = await listCards();

      expect(cards.length).toBeGreaterThanOrEqual(12);
      expect(cards.flatMap((card) => card.dishes).length).toBeGreaterThanOrEqual(300);
    });

    test('lists the cards in their sortOrder', async () => {
      const cardIds = (await listCards()).map((card) => card.id);

      expect(cardIds.slice(0, 3)).toEqual(['breakfast', 'sandwiches', 'soups-and-salads']);
    });

    test('gives the source code, serving and figures of a dish', async () => {
      const italianCard = (await listCards()).find((card) => card.id === 'italian');

      expect(italianCard.dishes[0]).toEqual({
        id: 'spaghetti-bolognese',
        name: 'Spaghetti bolognese',
        fnddsCode: '58146322',
        servingLabel: '1 plate',
        servingGrams: 320,
        kcalPerServing: 400,
        proteinGrams: 18.8,
        carbohydrateGrams: 61.3,
        fibreGrams: 5.1,
        sodiumMilligrams: 637,
      });
    });
  });

  describe('POST /private-dishes', () => {
    test('stores null for the figures that are omitted', async () => {
      expect(await addPrivateDish(member, { proteinGrams: 7.5 })).toEqual({
        id: expect.any(String),
        memberId: member.id,
        name: 'Allotment stew',
        kcalPerServing: 141.1,
        servingGrams: null,
        proteinGrams: 7.5,
        carbohydrateGrams: null,
        fibreGrams: null,
        sodiumMilligrams: null,
        createdAt: '2027-01-08T09:00:00.000Z',
      });
    });

    test('removes surplus whitespace from name', async () => {
      expect((await addPrivateDish(member, { name: " Gran's   pie " })).name).toBe("Gran's pie");
    });

    test('stores the latest values of an id that is sent twice', async () => {
      const { id } = await addPrivateDish(member, { kcalPerServing: 100 });
      await addPrivateDish(member, { id, kcalPerServing: 150 });

      expect(await listPrivateDishes(member)).toMatchObject([{ kcalPerServing: 150 }]);
    });

    test.each([
      [{ kcalPerServing: 0 }, 200],
      [{ kcalPerServing: 5000 }, 200],
      [{ kcalPerServing: -1 }, 400],
      [{ kcalPerServing: 5001 }, 400],
      [{ kcalPerServing: null }, 400],
      [{ servingGrams: 0 }, 400],
      [{ fibreGrams: null }, 200],
      [{ name: ' ' }, 400],
    ])('answers %j with %d', async (fields, expectedStatus) => {
      expect((await postPrivateDish(member, fields)).status).toBe(expectedStatus);
    });

    test('refuses a 201st dish', async () => {
      for (let index = 0; index < 200; index += 1) {
        await addPrivateDish(member);
      }

      expect((await postPrivateDish(member)).body.code).toBe('private_dish_limit');
    });
  });

  test("GET /private-dishes omits another member's dishes", async () => {
    await addPrivateDish(await api.createMember());

    expect(await listPrivateDishes(member)).toEqual([]);
  });

  describe('DELETE /private-dishes/:id', () => {
    test('removes the dish', async () => {
      const { id } = await addPrivateDish(member);
      await member.delete(`/private-dishes/${id}`);

      expect(await listPrivateDishes(member)).toEqual([]);
    });

    test("does not find another member's dish", async () => {
      const { id } = await addPrivateDish(await api.createMember());

      expect((await member.delete(`/private-dishes/${id}`)).status).toBe(404);
    });
  });
});
