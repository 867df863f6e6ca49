const SUMMARY_COLUMNS = `id, title, summary, pillar, conditions, score_factors AS "scoreFactors",
  is_about_weight_loss AS "isAboutWeightLoss", word_count AS "wordCount",
  published_at AS "publishedAt"`;

export function createArticleRepository(database) {
  return {
    async insertArticleIfMissing(article) {
      await database.queryRows(
        `INSERT INTO articles (id, title, summary, pillar, conditions, score_factors,
           is_about_weight_loss, body_markdown, published_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO NOTHING`,
        [
          article.id,
          article.title,
          article.summary,
          article.pillar,
          article.conditions,
          article.scoreFactors,
          article.isAboutWeightLoss,
          article.bodyMarkdown,
          article.publishedAt,
        ],
      );
    },

    /** Returns the articles that pass every given filter, newest first and without bodyMarkdown. */
    listPublishedArticles({ pillar, condition, scoreFactor, searchTerms }, now) {
      return database.queryRows(
        `SELECT ${SUMMARY_COLUMNS} FROM articles
         WHERE archived_at IS NULL AND published_at <= $1
           AND ($2::pillar IS NULL OR pillar = $2)
           AND ($3::text IS NULL OR $3 = ANY (conditions))
           AND ($4::text IS NULL OR $4 = ANY (score_factors))
           AND NOT EXISTS (
             SELECT FROM unnest($5::text[]) AS term
             WHERE strpos(lower(concat_ws(' ', title, summary, body_markdown)), term) = 0
           )
         ORDER BY published_at DESC, id COLLATE "C"`,
        [now, pillar, condition, scoreFactor, searchTerms],
      );
    },

    findPublishedArticle(id, now) {
      return database.queryRow(
        `SELECT ${SUMMARY_COLUMNS}, body_markdown AS "bodyMarkdown" FROM articles
         WHERE id = $1 AND archived_at IS NULL AND published_at <= $2`,
        [id, now],
      );
    },
  };
}
