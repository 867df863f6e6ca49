-- Archiving keeps the row, so history still refers to it and content:load does not add it again.
CREATE FUNCTION admin_internal.archive_row(table_name regclass, id text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  updated_count integer;
BEGIN
  EXECUTE format(
    'UPDATE %s SET archived_at = coalesce(archived_at, now()) WHERE id = $1', table_name
  ) USING id;
  GET DIAGNOSTICS updated_count = ROW_COUNT;
  PERFORM admin_internal.assert_valid(
    updated_count = 1, 'id', format('an id in %s', table_name), id
  );
END
$$;

CREATE FUNCTION admin.archive_article(id text) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.archive_row('articles', id)
$$;
COMMENT ON FUNCTION admin.archive_article IS 'Hides an article and the links to it.';

CREATE FUNCTION admin.archive_programme(id text) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.archive_row('programmes', id)
$$;
COMMENT ON FUNCTION admin.archive_programme IS 'Closes a programme to new enrolments.';

CREATE FUNCTION admin.archive_cuisine_card(id text) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.archive_row('cuisine_cards', id)
$$;
COMMENT ON FUNCTION admin.archive_cuisine_card IS 'Hides a cuisine card and its dishes.';

CREATE FUNCTION admin.archive_dish(id text) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.archive_row('dishes', id)
$$;
COMMENT ON FUNCTION admin.archive_dish IS 'Hides one dish.';

CREATE FUNCTION admin.archive_offer(id text) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.archive_row('offers', id)
$$;
COMMENT ON FUNCTION admin.archive_offer IS 'Hides an offer and withholds its code.';
