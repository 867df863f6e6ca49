const SNAPSHOT_COLUMNS = `
  dish_id AS "dishId", dish_name AS "dishName", serving_label AS "servingLabel",
  serving_grams AS "servingGrams", kcal_per_serving AS "kcalPerServing",
  nutrients_per_serving AS "nutrientsPerServing"`;

const ENTRY_COLUMNS = `
  id, member_id AS "memberId", meal, ${SNAPSHOT_COLUMNS}, servings, kcal,
  logged_at AS "loggedAt", local_date AS "localDate"`;

const NUTRIENTS_OBJECT = `
  jsonb_build_object(
    'proteinGrams', protein_grams, 'carbohydrateGrams', carbohydrate_grams,
    'fibreGrams', fibre_grams, 'sodiumMilligrams', sodium_milligrams
  )`;

const FIND_SNAPSHOT_QUERY = {
  parameterTypes: ['uuid', 'uuid', 'text'],
  text: `
    SELECT ${SNAPSHOT_COLUMNS}
    FROM (
      SELECT 1 AS priority, dish_id, dish_name, serving_label, serving_grams, kcal_per_serving,
        nutrients_per_serving
      FROM food_entries WHERE member_id = $1 AND id = $2 AND dish_id = $3
      UNION ALL
      SELECT 2, dishes.id, dishes.name, serving_label, serving_grams, kcal_per_serving,
        ${NUTRIENTS_OBJECT}
      FROM dishes JOIN cuisine_cards ON cuisine_cards.id = dishes.cuisine_card_id
      WHERE dishes.id = $3 AND dishes.archived_at IS NULL AND cuisine_cards.archived_at IS NULL
      UNION ALL
      SELECT 3, id::text, name, NULL, serving_grams, kcal_per_serving, ${NUTRIENTS_OBJECT}
      FROM private_dishes WHERE member_id = $1 AND id::text = $3
    ) AS candidates
    ORDER BY priority LIMIT 1`,
};

const SAVE_QUERY = `
  INSERT INTO food_entries
    (member_id, id, meal, dish_id, dish_name, serving_label, serving_grams, kcal_per_serving,
     nutrients_per_serving, servings, kcal, logged_at, local_date)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
  ON CONFLICT (member_id, id) DO UPDATE
  SET meal = $3, dish_id = $4, dish_name = $5, serving_label = $6, serving_grams = $7,
    kcal_per_serving = $8, nutrients_per_serving = $9, servings = $10, kcal = $11, logged_at = $12,
    -- An entry corrected from another time zone stays on its original day.
    local_date = CASE WHEN food_entries.logged_at = $12 THEN food_entries.local_date ELSE $13 END
  RETURNING ${ENTRY_COLUMNS}`;

const LIST_QUERY = `
  WITH page AS (
    SELECT * FROM food_entries WHERE member_id = $1 AND (logged_at, sequence_number) < ($2, $3)
    ORDER BY logged_at DESC, sequence_number DESC LIMIT $4
  ), days AS MATERIALIZED (
    SELECT local_date,
      (SELECT sum(kcal) FROM food_entries WHERE member_id = $1 AND local_date = page.local_date
      ) AS day_kcal
    FROM page GROUP BY local_date
  )
  SELECT ${ENTRY_COLUMNS}, sequence_number AS "sequenceNumber", day_kcal AS "dayKcal"
  FROM page JOIN days USING (local_date)
  ORDER BY logged_at DESC, sequence_number DESC`;

const LIST_RECENT_DISHES_QUERY = `
  WITH latest_entries AS (
    SELECT dish_id, servings, logged_at, sequence_number FROM food_entries WHERE member_id = $1
    ORDER BY logged_at DESC, sequence_number DESC LIMIT $2
  ), latest_entry_per_dish AS (
    SELECT DISTINCT ON (dish_id) * FROM latest_entries
    ORDER BY dish_id, logged_at DESC, sequence_number DESC
  )
  SELECT dish_id AS "dishId", servings FROM latest_entry_per_dish
  ORDER BY logged_at DESC, sequence_number DESC`;

export function createFoodEntryRepository(database) {
  return {
    /**
     * Returns the name and figures that entry entryId stores for dishId: those that it already has,
     * or else those of the published dish or the member's private dish. Returns null without any.
     */
    findDishSnapshot(memberId, { entryId, dishId }) {
      return database.queryRowInBatch(FIND_SNAPSHOT_QUERY, [memberId, entryId, dishId]);
    },

    saveEntry(memberId, entry) {
      return database.queryRow(SAVE_QUERY, [
        memberId,
        entry.id,
        entry.meal,
        entry.dishId,
        entry.dishName,
        entry.servingLabel,
        entry.servingGrams,
        entry.kcalPerServing,
        entry.nutrientsPerServing,
        entry.servings,
        entry.kcal,
        entry.loggedAt,
        entry.localDate,
      ]);
    },

    /** Locks the entry until the transaction ends. */
    findEntryForUpdate(memberId, id) {
      return database.queryRow(
        `SELECT ${ENTRY_COLUMNS} FROM food_entries WHERE member_id = $1 AND id = $2 FOR UPDATE`,
        [memberId, id],
      );
    },

    /** A row's dayKcal is the total of its localDate, including entries on other pages. */
    listEntries(memberId, page) {
      return database.queryRows(LIST_QUERY, [
        memberId,
        page.sortKey,
        page.sequenceNumber,
        page.rowLimit,
      ]);
    },

    /** Returns the latest { dishId, servings } of each dish in the newest entryCount entries. */
    listRecentDishes(memberId, entryCount) {
      return database.queryRows(LIST_RECENT_DISHES_QUERY, [memberId, entryCount]);
    },

    /** Returns whether the entry existed. */
    async deleteEntry(memberId, id) {
      const deletedRow = await database.queryRow(
        'DELETE FROM food_entries WHERE member_id = $1 AND id = $2 RETURNING id',
        [memberId, id],
      );
      return deletedRow !== null;
    },
  };
}
