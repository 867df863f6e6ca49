CREATE TABLE cuisine_cards (
  id text PRIMARY KEY,
  name text NOT NULL,
  emoji text NOT NULL DEFAULT '🍽️',
  sort_order integer NOT NULL DEFAULT 1000,
  archived_at timestamptz(3)
);

-- In dishes and private_dishes, every figure is for one serving.
CREATE TABLE dishes (
  id text PRIMARY KEY CHECK (length(id) BETWEEN 1 AND 100),
  cuisine_card_id text NOT NULL REFERENCES cuisine_cards ON DELETE CASCADE,
  name text NOT NULL,
  sort_order integer NOT NULL DEFAULT 1000,
  fndds_code text,
  serving_label text,
  serving_grams double precision CHECK (serving_grams > 0),
  kcal_per_serving double precision NOT NULL CHECK (kcal_per_serving BETWEEN 0 AND 5000),
  protein_grams double precision CHECK (protein_grams >= 0),
  carbohydrate_grams double precision CHECK (carbohydrate_grams >= 0),
  fibre_grams double precision CHECK (fibre_grams >= 0),
  sodium_milligrams double precision CHECK (sodium_milligrams >= 0),
  archived_at timestamptz(3)
);
CREATE INDEX dishes_cuisine_card_index ON dishes (cuisine_card_id);

CREATE TABLE private_dishes (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  serving_grams double precision,
  kcal_per_serving double precision NOT NULL,
  protein_grams double precision,
  carbohydrate_grams double precision,
  fibre_grams double precision,
  sodium_milligrams double precision,
  created_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);

-- An entry copies its dish's name and figures, so later edits to the dish do not change history.
-- dish_id is an id of dishes or private_dishes, and outlives that row.
CREATE TABLE food_entries (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
  dish_id text NOT NULL,
  dish_name text NOT NULL,
  serving_label text,
  serving_grams double precision,
  kcal_per_serving double precision NOT NULL,
  nutrients_per_serving jsonb NOT NULL DEFAULT '{}',
  servings double precision NOT NULL,
  kcal integer NOT NULL,
  logged_at timestamptz(3) NOT NULL,
  local_date date NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX food_entries_logged_at_index ON food_entries (member_id, logged_at, sequence_number);
CREATE INDEX food_entries_local_date_index ON food_entries (member_id, local_date) INCLUDE (kcal);
