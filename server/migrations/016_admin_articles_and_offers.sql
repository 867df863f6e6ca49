-- Triggers validate content, because the message of a CHECK constraint does not name the value.
CREATE FUNCTION admin_internal.validate_article() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_content_id('id', NEW.id);
  PERFORM admin_internal.assert_text('title', NEW.title, 120);
  PERFORM admin_internal.assert_text('summary', NEW.summary, 300) WHERE NEW.summary IS NOT NULL;
  PERFORM admin_internal.assert_text('body_markdown', NEW.body_markdown, 50000);
  PERFORM admin_internal.assert_one_of('condition', condition, admin_internal.list_conditions())
    FROM unnest(NEW.conditions) AS condition;
  PERFORM admin_internal.assert_one_of('score factor', factor, admin_internal.list_score_factors())
    FROM unnest(NEW.score_factors) AS factor;
  PERFORM admin_internal.assert_date('published_at', NEW.published_at::date);
  RETURN NEW;
END
$$;

CREATE TRIGGER articles_validation_trigger BEFORE INSERT OR UPDATE ON articles
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_article();

CREATE FUNCTION admin.publish_article(
  id text,
  title text,
  body_markdown text,
  summary text DEFAULT NULL,
  pillar text DEFAULT NULL,
  conditions text[] DEFAULT '{}',
  score_factors text[] DEFAULT '{}',
  is_about_weight_loss boolean DEFAULT false,
  published_at timestamptz DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO articles (
    id, title, body_markdown, summary, pillar, conditions, score_factors, is_about_weight_loss,
    published_at
  ) VALUES (
    id, btrim(title), body_markdown, btrim(summary), pillar::pillar, conditions, score_factors,
    is_about_weight_loss, coalesce(published_at, date_trunc('second', now()))
  )
  ON CONFLICT (id) DO UPDATE SET
    title = excluded.title,
    body_markdown = excluded.body_markdown,
    summary = excluded.summary,
    pillar = excluded.pillar,
    conditions = excluded.conditions,
    score_factors = excluded.score_factors,
    is_about_weight_loss = excluded.is_about_weight_loss,
    published_at = coalesce(publish_article.published_at, articles.published_at),
    archived_at = NULL
$$;

COMMENT ON FUNCTION admin.publish_article IS
  'Creates, replaces or restores an article. Without published_at, it keeps its date.';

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
