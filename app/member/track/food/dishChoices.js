// The Portion Tool shows a dish's cuisineName, and offers to delete a dish with isPrivate.

export const PRIVATE_DISHES_TITLE = 'My dishes';

export function listCardDishes(card) {
  return card.dishes.map((dish) => ({ ...dish, cuisineName: card.name }));
}

export function markAsPrivate(dish) {
  return { ...dish, cuisineName: PRIVATE_DISHES_TITLE, isPrivate: true };
}

/** Returns entry's dish as it was when logged. */
export function getLoggedDish(entry) {
  const { dishId, dishName, servingLabel, servingGrams, kcalPerServing } = entry;
  return {
    id: dishId,
    name: dishName,
    servingLabel,
    servingGrams,
    kcalPerServing,
    ...entry.nutrientsPerServing,
  };
}
