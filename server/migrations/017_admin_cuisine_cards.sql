CREATE FUNCTION admin_internal.validate_cuisine_card() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_content_id('id', NEW.id);
  PERFORM admin_internal.assert_text('name', NEW.name, 80);
  PERFORM admin_internal.assert_text('emoji', NEW.emoji, 8);
  RETURN NEW;
END
$$;

CREATE TRIGGER cuisine_cards_validation_trigger BEFORE INSERT OR UPDATE ON cuisine_cards
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_cuisine_card();

CREATE FUNCTION admin_internal.validate_dish() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  field_suffix CONSTANT text := ' of dish ' || NEW.id;
BEGIN
  PERFORM admin_internal.assert_content_id('dish id', NEW.id);
  PERFORM admin_internal.assert_text('name' || field_suffix, NEW.name, 80);
  PERFORM admin_internal.assert_text('serving_label' || field_suffix, NEW.serving_label, 80)
    WHERE NEW.serving_label IS NOT NULL;
  PERFORM admin_internal.assert_in_range(
    'kcal_per_serving' || field_suffix, NEW.kcal_per_serving, 0, 5000
  );
  PERFORM admin_internal.assert_in_range(field_name || field_suffix, value, min_value, max_value)
    FROM (VALUES
      ('serving_grams', NEW.serving_grams, 1, 3000),
      ('protein_grams', NEW.protein_grams, 0, 500),
      ('carbohydrate_grams', NEW.carbohydrate_grams, 0, 800),
      ('fibre_grams', NEW.fibre_grams, 0, 200),
      ('sodium_milligrams', NEW.sodium_milligrams, 0, 20000)
    ) AS optional_figures (field_name, value, min_value, max_value)
    WHERE value IS NOT NULL;
  RETURN NEW;
END
$$;

CREATE TRIGGER dishes_validation_trigger BEFORE INSERT OR UPDATE ON dishes
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_dish();

-- A new dish goes to the end of the card, and a stored one keeps its position.
CREATE FUNCTION admin_internal.save_dish(card_id text, dish jsonb)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO dishes (
    id, name, fndds_code, serving_label, serving_grams, kcal_per_serving, protein_grams,
    carbohydrate_grams, fibre_grams, sodium_milligrams, cuisine_card_id, sort_order
  )
  SELECT fields.*, card_id,
    (SELECT coalesce(max(sort_order) + 1, 0) FROM dishes WHERE cuisine_card_id = card_id)
  FROM jsonb_to_record(dish) AS fields (
    id text, name text, "fnddsCode" text, "servingLabel" text, "servingGrams" numeric,
    "kcalPerServing" numeric, "proteinGrams" numeric, "carbohydrateGrams" numeric,
    "fibreGrams" numeric, "sodiumMilligrams" numeric
  )
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    fndds_code = excluded.fndds_code,
    serving_label = excluded.serving_label,
    serving_grams = excluded.serving_grams,
    kcal_per_serving = excluded.kcal_per_serving,
    protein_grams = excluded.protein_grams,
    carbohydrate_grams = excluded.carbohydrate_grams,
    fibre_grams = excluded.fibre_grams,
    sodium_milligrams = excluded.sodium_milligrams,
    archived_at = NULL
  WHERE dishes.cuisine_card_id = card_id;
  PERFORM admin_internal.assert_valid(
    FOUND, 'dish id', 'unused by other cuisine cards', dish ->> 'id'
  );
END
$$;

CREATE FUNCTION admin.publish_cuisine_card(id text, name text, emoji text, dishes jsonb)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_records('dishes', dishes, ARRAY[
    'id', 'name', 'fnddsCode', 'servingLabel', 'servingGrams', 'kcalPerServing', 'proteinGrams',
    'carbohydrateGrams', 'fibreGrams', 'sodiumMilligrams'
  ]);

  INSERT INTO cuisine_cards (id, name, emoji) VALUES (id, btrim(name), btrim(emoji))
  ON CONFLICT ON CONSTRAINT cuisine_cards_pkey
  DO UPDATE SET name = excluded.name, emoji = excluded.emoji, archived_at = NULL;

  PERFORM admin_internal.save_dish(id, dish) FROM jsonb_array_elements(dishes) AS dish;
END
$$;

COMMENT ON FUNCTION admin.publish_cuisine_card IS
  'Creates, replaces or restores a cuisine card and the given dishes. Its other dishes stay.';
