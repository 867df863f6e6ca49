import { NUTRIENTS } from '../../../domain/food.js';
import { calculateSum } from '../../../domain/numbers.js';
import { omitSequenceNumber, selectPageRows, sortNewestFirst } from '../memoryRows.js';

function getEntrySnapshot(entry) {
  const { dishId, dishName, servingLabel, servingGrams, kcalPerServing, nutrientsPerServing } =
    entry;
  return { dishId, dishName, servingLabel, servingGrams, kcalPerServing, nutrientsPerServing };
}

function buildDishSnapshot(dish) {
  return {
    dishId: dish.id,
    dishName: dish.name,
    servingLabel: dish.servingLabel ?? null,
    servingGrams: dish.servingGrams,
    kcalPerServing: dish.kcalPerServing,
    nutrientsPerServing: Object.fromEntries(NUTRIENTS.map((name) => [name, dish[name]])),
  };
}

export function createMemoryFoodEntryRepository(database) {
  const cuisineCards = database.getTable('cuisine_cards');
  const dishes = database.getTable('dishes');
  const entries = database.getTable('food_entries');
  const privateDishes = database.getTable('private_dishes');

  function findPublishedDish(id) {
    const dish = dishes.findRow({ id, archivedAt: null });
    return dish && cuisineCards.findRow({ id: dish.cuisineCardId, archivedAt: null }) ? dish : null;
  }

  function calculateDayKcal({ memberId, localDate }) {
    return calculateSum(entries.listRows({ memberId, localDate }).map((entry) => entry.kcal));
  }

  return {
    async findDishSnapshot(memberId, { entryId, dishId }) {
      const entry = entries.findRow({ memberId, id: entryId, dishId });
      if (entry) {
        return getEntrySnapshot(entry);
      }
      const dish = findPublishedDish(dishId) ?? privateDishes.findRow({ memberId, id: dishId });
      return dish && buildDishSnapshot(dish);
    },

    async saveEntry(memberId, entry) {
      const { id, loggedAt } = entry;
      const { localDate } = entries.findRow({ memberId, id, loggedAt }) ?? entry;
      return omitSequenceNumber(entries.upsertRow({ memberId, id }, { ...entry, localDate }));
    },

    async findEntryForUpdate(memberId, id) {
      const row = entries.findRow({ memberId, id });
      return row && omitSequenceNumber(row);
    },

    async listEntries(memberId, page) {
      return selectPageRows(entries.listRows({ memberId }), 'loggedAt', page).map((row) => ({
        ...row,
        dayKcal: calculateDayKcal(row),
      }));
    },

    async listRecentDishes(memberId, entryCount) {
      const rows = sortNewestFirst(entries.listRows({ memberId }), 'loggedAt').slice(0, entryCount);
      return rows
        .filter((row) => row === rows.find(({ dishId }) => dishId === row.dishId))
        .map(({ dishId, servings }) => ({ dishId, servings }));
    },

    async deleteEntry(memberId, id) {
      return entries.deleteRows({ memberId, id }).length > 0;
    },
  };
}
