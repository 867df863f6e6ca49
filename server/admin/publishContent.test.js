import {
  callAdmin,
  PIEROGI,
  publishArticle,
  publishCuisineCard,
  publishOffer,
  publishProgramme,
} from '../../dev/testing/adminConsole.js';
import { addFoodEntry, listFoodEntries, postFoodEntry } from '../../dev/testing/food.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';
import { loadContent } from '../features/loadContent.js';

const api = setUpTestApi();
let member;

beforeEach(async () => {
  member = await api.createMember();
});

async function findListedItem(path, id) {
  return (await member.get(path)).body.items.find((item) => item.id === id);
}

// The article, programme and cuisine card replace seed content.
describe.each([
  ['article', '/articles', 'slow-breathing', 'title', publishArticle],
  ['programme', '/programmes', 'eat-well', 'title', publishProgramme],
  ['cuisine_card', '/cuisine-cards', 'snacks', 'name', publishCuisineCard],
  ['offer', '/offers', 'fruit-box', 'title', publishOffer],
])('%s', (contentKind, path, id, titleField, publishContent) => {
  const archiveContent = (fields) => callAdmin(api, `archive_${contentKind}`, { id, ...fields });

  beforeEach(() => publishContent(api, { id, [titleField]: 'First edit' }));

  test('publishing again replaces it without a restart', async () => {
    await member.get(path);
    await publishContent(api, { id, [titleField]: 'Second edit' });

    expect(await findListedItem(path, id)).toHaveProperty(titleField, 'Second edit');
  });

  test('archiving hides it', async () => {
    await archiveContent();

    expect(await findListedItem(path, id)).toBeUndefined();
  });

  test('publishing restores it from the archive', async () => {
    await archiveContent();
    await publishContent(api, { id });

    expect(await findListedItem(path, id)).toBeDefined();
  });

  test('archiving refuses an unknown id', async () => {
    await expect(archiveContent({ id: 'unknown' })).rejects.toThrow("received 'unknown'");
  });

  test('content:load keeps its edit', async () => {
    await loadContent(api.repositories);

    expect(await findListedItem(path, id)).toHaveProperty(titleField, 'First edit');
  });

  test('content:load keeps it archived', async () => {
    await archiveContent();
    await loadContent(api.repositories);

    expect(await findListedItem(path, id)).toBeUndefined();
  });
});

test('an article that is published again without published_at keeps its date', async () => {
  await publishArticle(api, { id: 'balanced-plate', published_at: null });

  expect((await member.get('/articles/balanced-plate')).body.publishedAt).toBe(
    '2026-01-01T00:00:00.000Z',
  );
});

test('an archived article is not found by id', async () => {
  await callAdmin(api, 'archive_article', { id: 'sleeping-better' });

  expect((await member.get('/articles/sleeping-better')).status).toBe(404);
});

test('the code of an archived offer is refused', async () => {
  await publishOffer(api, { id: 'withdrawn' });
  await callAdmin(api, 'archive_offer', { id: 'withdrawn' });

  expect((await member.get('/offers/withdrawn/code')).status).toBe(404);
});

describe('dishes', () => {
  const publishDish = (cardId, dishId) =>
    publishCuisineCard(api, { id: cardId, dishes: [{ ...PIEROGI, id: dishId }] });

  test('a published dish can be logged', async () => {
    await publishDish('ukrainian', 'varenyky');

    expect((await addFoodEntry(member, { dishId: 'varenyky', servings: 1.5 })).kcal).toBe(450);
  });

  test('publishing a card again adds dishes after its stored ones', async () => {
    await publishDish('polish', 'zurek');
    await publishDish('polish', 'bigos');

    expect((await findListedItem('/cuisine-cards', 'polish')).dishes).toMatchObject([
      { id: 'zurek' },
      { id: 'bigos' },
    ]);
  });

  test('content:load keeps a dish archived', async () => {
    await callAdmin(api, 'archive_dish', { id: 'apple' });
    await loadContent(api.repositories);

    expect((await postFoodEntry(member, { dishId: 'apple' })).status).toBe(404);
  });

  test('archiving a card keeps the food entries of its dishes', async () => {
    await addFoodEntry(member, { dishId: 'spaghetti-bolognese' });
    await callAdmin(api, 'archive_cuisine_card', { id: 'italian' });

    expect(await listFoodEntries(member)).toMatchObject([
      { dishName: 'Spaghetti bolognese', kcal: 400 },
    ]);
  });
});
