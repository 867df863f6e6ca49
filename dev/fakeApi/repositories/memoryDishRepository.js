import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

function insertMissingRows(table, rows) {
  const storedIds = new Set(table.listRows().map((row) => row.id));
  for (const row of rows.filter(({ id }) => !storedIds.has(id))) {
    table.insertRow({ ...row, archivedAt: null });
  }
}

function listPublishedRecords(table, fields) {
  return table
    .listRows({ ...fields, archivedAt: null })
    .sort(
      (first, second) =>
        first.sortOrder - second.sortOrder || first.name.localeCompare(second.name),
    )
    .map(({ archivedAt, cuisineCardId, sequenceNumber, sortOrder, ...record }) => record);
}

export function createMemoryDishRepository(database) {
  const cuisineCards = database.getTable('cuisine_cards');
  const dishes = database.getTable('dishes');
  const privateDishes = database.getTable('private_dishes');

  return {
    async insertMissingCuisineCards(newCards) {
      insertMissingRows(cuisineCards, newCards);
    },

    async insertMissingDishes(newDishes) {
      insertMissingRows(dishes, newDishes);
    },

    async listCuisineCards() {
      return listPublishedRecords(cuisineCards).map((card) => ({
        ...card,
        dishes: listPublishedRecords(dishes, { cuisineCardId: card.id }),
      }));
    },

    async savePrivateDish(memberId, dish) {
      const key = { memberId, id: dish.id };
      const { createdAt } = privateDishes.findRow(key) ?? dish;
      return omitSequenceNumber(privateDishes.upsertRow(key, { ...dish, createdAt }));
    },

    async countOtherPrivateDishes(memberId, excludedId) {
      return privateDishes.listRows({ memberId }).filter((dish) => dish.id !== excludedId).length;
    },

    async listPrivateDishes(memberId, page) {
      return selectPageRows(privateDishes.listRows({ memberId }), 'createdAt', page);
    },

    async deletePrivateDish(memberId, id) {
      return privateDishes.deleteRows({ memberId, id }).length > 0;
    },
  };
}
