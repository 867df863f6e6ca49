import { loadDishContent } from './dishContent.js';
import { addFoodEntry, listFoodEntries, postFoodEntry } from '../../../dev/testing/food.js';
import { setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const EDIT_DISH =
  "UPDATE dishes SET name = 'Ragù', kcal_per_serving = 999 WHERE id = 'spaghetti-bolognese'";
const ARCHIVE_DISH = "UPDATE dishes SET archived_at = now() WHERE id = 'spaghetti-bolognese'";
const DELETE_DISH = "DELETE FROM dishes WHERE id = 'spaghetti-bolognese'";
const ARCHIVE_CARD = "UPDATE cuisine_cards SET archived_at = now() WHERE id = 'italian'";

const api = setUpTestApi();
let member;

beforeEach(async () => {
  await api.database.queryRows("DELETE FROM cuisine_cards WHERE id = 'italian'");
  await loadDishContent(api.repositories);
  member = await api.createMember();
});

async function findListedDish(dishId) {
  const cards = (await member.get('/cuisine-cards')).body.items;
  return cards.flatMap((card) => card.dishes).find((dish) => dish.id === dishId);
}

test("loading the content again keeps an administrator's edit", async () => {
  await api.database.queryRows(EDIT_DISH);
  await loadDishContent(api.repositories);

  expect((await findListedDish('spaghetti-bolognese')).kcalPerServing).toBe(999);
});

test('a dish published in SQL is listed without a restart', async () => {
  await member.get('/cuisine-cards');
  await api.database.queryRows(
    `INSERT INTO dishes (id, cuisine_card_id, name, kcal_per_serving)
     VALUES ('ribollita', 'italian', 'Ribollita', 250)`,
  );

  expect((await findListedDish('ribollita')).name).toBe('Ribollita');
});

describe.each([
  ['an archived dish', ARCHIVE_DISH],
  ['a dish of an archived card', ARCHIVE_CARD],
])('%s', (_description, statement) => {
  beforeEach(() => api.database.queryRows(statement));

  test('is not listed', async () => {
    expect(await findListedDish('spaghetti-bolognese')).toBeUndefined();
  });

  test('cannot be logged', async () => {
    expect((await postFoodEntry(member)).status).toBe(404);
  });
});

describe.each([
  ['edited', EDIT_DISH],
  ['archived', ARCHIVE_DISH],
  ['deleted', DELETE_DISH],
])('an entry whose dish was since %s', (_description, statement) => {
  let entry;

  beforeEach(async () => {
    entry = await addFoodEntry(member);
    await api.database.queryRows(statement);
  });

  test('keeps its name and figures', async () => {
    expect(await listFoodEntries(member)).toMatchObject([
      { dishName: 'Spaghetti bolognese', kcal: 400 },
    ]);
  });

  test('is corrected with its own figures', async () => {
    const response = await member.patch(`/food-entries/${entry.id}`, { servings: 1.5 });

    expect(response.body.kcal).toBe(600);
  });

  test('is resent with its own figures', async () => {
    expect((await addFoodEntry(member, { id: entry.id, servings: 1.5 })).kcal).toBe(600);
  });
});
