const FIGURE_COLUMNS = `
  serving_grams AS "servingGrams", kcal_per_serving AS "kcalPerServing",
  protein_grams AS "proteinGrams", carbohydrate_grams AS "carbohydrateGrams",
  fibre_grams AS "fibreGrams", sodium_milligrams AS "sodiumMilligrams"`;

const PRIVATE_DISH_COLUMNS = `
  id, member_id AS "memberId", name, ${FIGURE_COLUMNS}, created_at AS "createdAt"`;

const LIST_CUISINE_CARDS_QUERY = `
  SELECT id, name, emoji,
    (SELECT coalesce(json_agg(dish), '[]')
     FROM (
       SELECT id, name, fndds_code AS "fnddsCode", serving_label AS "servingLabel",
         ${FIGURE_COLUMNS}
       FROM dishes WHERE cuisine_card_id = cuisine_cards.id AND archived_at IS NULL
       ORDER BY sort_order, name
     ) AS dish
    ) AS dishes
  FROM cuisine_cards WHERE archived_at IS NULL ORDER BY sort_order, name`;

export function createDishRepository(database) {
  return {
    async insertMissingCuisineCards(cards) {
      await database.queryRows(
        `INSERT INTO cuisine_cards (id, name, emoji, sort_order)
         SELECT * FROM json_to_recordset($1) AS card (
           id text, name text, emoji text, "sortOrder" integer
         )
         ON CONFLICT DO NOTHING`,
        [JSON.stringify(cards)],
      );
    },

    async insertMissingDishes(dishes) {
      await database.queryRows(
        `INSERT INTO dishes
           (id, cuisine_card_id, name, sort_order, fndds_code, serving_label, serving_grams,
            kcal_per_serving, protein_grams, carbohydrate_grams, fibre_grams, sodium_milligrams)
         SELECT * FROM json_to_recordset($1) AS dish (
           id text, "cuisineCardId" text, name text, "sortOrder" integer, "fnddsCode" text,
           "servingLabel" text, "servingGrams" numeric, "kcalPerServing" numeric,
           "proteinGrams" numeric, "carbohydrateGrams" numeric, "fibreGrams" numeric,
           "sodiumMilligrams" numeric
         )
         ON CONFLICT DO NOTHING`,
        [JSON.stringify(dishes)],
      );
    },

    /** Returns the cards with their `dishes`, in display order and without what is archived. */
    listCuisineCards() {
      return database.queryRows(LIST_CUISINE_CARDS_QUERY);
    },

    savePrivateDish(memberId, dish) {
      return database.queryRow(
        `INSERT INTO private_dishes
           (member_id, id, name, serving_grams, kcal_per_serving, protein_grams, carbohydrate_grams,
            fibre_grams, sodium_milligrams, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (member_id, id) DO UPDATE
         SET name = $3, serving_grams = $4, kcal_per_serving = $5, protein_grams = $6,
           carbohydrate_grams = $7, fibre_grams = $8, sodium_milligrams = $9
         RETURNING ${PRIVATE_DISH_COLUMNS}`,
        [
          memberId,
          dish.id,
          dish.name,
          dish.servingGrams,
          dish.kcalPerServing,
          dish.proteinGrams,
          dish.carbohydrateGrams,
          dish.fibreGrams,
          dish.sodiumMilligrams,
          dish.createdAt,
        ],
      );
    },

    async countOtherPrivateDishes(memberId, excludedId) {
      const { count } = await database.queryRow(
        'SELECT count(*) FROM private_dishes WHERE member_id = $1 AND id <> $2',
        [memberId, excludedId],
      );
      return count;
    },

    listPrivateDishes(memberId, page) {
      return database.queryRows(
        `SELECT ${PRIVATE_DISH_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM private_dishes WHERE member_id = $1 AND (created_at, sequence_number) < ($2, $3)
         ORDER BY created_at DESC, sequence_number DESC LIMIT $4`,
        [memberId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    /** Returns whether the dish existed. */
    async deletePrivateDish(memberId, id) {
      const deletedRow = await database.queryRow(
        'DELETE FROM private_dishes WHERE member_id = $1 AND id = $2 RETURNING id',
        [memberId, id],
      );
      return deletedRow !== null;
    },
  };
}
