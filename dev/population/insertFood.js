const MENUS = [
  {
    meal: 'breakfast',
    hour: 7,
    dishIds: [
      'porridge-with-milk',
      'scrambled-eggs',
      'yoghurt-fruit-and-granola-pot',
      'cheese-omelette',
      'plain-bagel',
    ],
  },
  {
    meal: 'lunch',
    hour: 12,
    dishIds: [
      'grilled-chicken-wrap',
      'tuna-pasta-salad',
      'falafel-sandwich',
      'jacket-potato-with-chilli',
      'egg-mayonnaise-sandwich',
      'vegetable-biryani',
    ],
  },
  {
    meal: 'dinner',
    hour: 19,
    dishIds: [
      'baked-salmon',
      'lentil-curry-with-rice',
      'spaghetti-bolognese',
      'chicken-cacciatore',
      'vegetable-risotto',
      'seafood-paella',
      'rice-stuffed-pepper',
    ],
  },
];

const INSERT_FOOD_ENTRIES = `
  WITH meals AS MATERIALIZED (
    SELECT member_id, day_index, local_date, generated_at, meal,
      "dishIds"[1 + floor(cardinality("dishIds") * pg_temp.get_noise(meal, day_seed))] AS dish_id,
      CASE WHEN pg_temp.get_noise(meal || ' size', day_seed) < 0.5 * progress THEN 1 ELSE 1.5 END
        AS servings,
      midnight + make_interval(
        hours => hour, mins => (50 * pg_temp.get_noise(meal || ' time', day_seed))::integer
      ) AS logged_at
    FROM days, json_to_recordset($1) AS menu (meal text, hour integer, "dishIds" text[])
  ), snapshots AS MATERIALIZED (
    SELECT *, jsonb_build_object(
      'proteinGrams', protein_grams, 'carbohydrateGrams', carbohydrate_grams,
      'fibreGrams', fibre_grams, 'sodiumMilligrams', sodium_milligrams
    ) AS nutrients
    FROM dishes
  )
  INSERT INTO food_entries (
    member_id, id, meal, dish_id, dish_name, serving_label, serving_grams, kcal_per_serving,
    nutrients_per_serving, servings, kcal, logged_at, local_date
  )
  SELECT member_id, md5(meal || ':' || day_index)::uuid, meal, dish_id, name, serving_label,
    serving_grams, kcal_per_serving, nutrients, servings,
    round(kcal_per_serving::numeric * servings), logged_at, local_date
  FROM meals JOIN snapshots ON snapshots.id = dish_id
  WHERE logged_at <= generated_at
  ORDER BY logged_at`;

const INSERT_PRIVATE_DISHES = `
  INSERT INTO private_dishes (member_id, id, name, serving_grams, kcal_per_serving, created_at)
  SELECT member_id, md5('private_dish')::uuid, 'Sunday vegetable stew', 350, 310, midnight
  FROM days WHERE day_index = 0`;

export async function insertFood(transaction) {
  await transaction.queryRows(INSERT_FOOD_ENTRIES, [JSON.stringify(MENUS)]);
  await transaction.queryRows(INSERT_PRIVATE_DISHES);
}
