import { readContentJsonDirectory } from '../../content/contentFiles.js';

export async function loadDishContent(repositories) {
  const cards = readContentJsonDirectory('cuisineCards');
  await repositories.dishes.insertMissingCuisineCards(cards.map(({ dishes, ...card }) => card));
  await repositories.dishes.insertMissingDishes(
    cards.flatMap((card) =>
      card.dishes.map((dish, index) => ({ ...dish, cuisineCardId: card.id, sortOrder: index })),
    ),
  );
}
