-- An entry copies its dish's name and figures, so later edits to the dish do not change history.
CREATE TABLE food_entries (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
  dish_id text NOT NULL,
  dish_name text NOT NULL,
  kcal_per_serving double precision NOT NULL,
  servings double precision NOT NULL,
  kcal integer NOT NULL,
  logged_at timestamptz(3) NOT NULL,
  local_date date NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX food_entries_logged_at_index ON food_entries (member_id, logged_at, sequence_number);
CREATE INDEX food_entries_local_date_index ON food_entries (member_id, local_date) INCLUDE (kcal);
