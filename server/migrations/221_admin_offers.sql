CREATE FUNCTION admin_internal.validate_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_content_id('id', NEW.id);
  PERFORM admin_internal.assert_text('partner', NEW.partner, 80);
  PERFORM admin_internal.assert_text('title', NEW.title, 120);
  PERFORM admin_internal.assert_text('detail', NEW.detail, 2000);
  PERFORM admin_internal.assert_text('code', NEW.code, 40);
  PERFORM admin_internal.assert_date('valid_until', NEW.valid_until);
  RETURN NEW;
END
$$;

CREATE TRIGGER offers_validation_trigger BEFORE INSERT OR UPDATE ON offers
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_offer();

CREATE FUNCTION admin.publish_offer(
  id text, partner text, title text, detail text, code text, valid_until date
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO offers (id, partner, title, detail, code, valid_until)
  VALUES (id, btrim(partner), btrim(title), btrim(detail), btrim(code), valid_until)
  ON CONFLICT (id) DO UPDATE SET
    partner = excluded.partner,
    title = excluded.title,
    detail = excluded.detail,
    code = excluded.code,
    valid_until = excluded.valid_until,
    archived_at = NULL
$$;

COMMENT ON FUNCTION admin.publish_offer IS 'Creates, replaces or restores a partner offer.';
