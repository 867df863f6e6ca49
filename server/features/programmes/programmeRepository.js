const PROGRAMME_COLUMNS = `
  id, title, summary, pillar, conditions, focus_condition AS "focusCondition", weeks,
  week_titles AS "weekTitles", archived_at AS "archivedAt"`;

export const TASK_COLUMNS = `
  task.id, task.week, task.text, task.action, task.biometric_type AS "biometricType",
  articles.id AS "articleId", articles.title AS "articleTitle"`;

/** Returns the join of a task to its article, if that is readable at the parameter's instant. */
export function buildTaskArticleJoin(nowParameter) {
  return `LEFT JOIN articles ON articles.id = task.article_id
    AND articles.archived_at IS NULL AND articles.published_at <= ${nowParameter}`;
}

export function createProgrammeRepository(database) {
  return {
    /** Stores programme and its tasks, unless its id is already stored. */
    async insertProgrammeIfMissing(programme, tasks) {
      await database.queryRows(
        `WITH inserted_programme AS (
           INSERT INTO programmes
             (id, title, summary, pillar, conditions, focus_condition, weeks, week_titles)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           ON CONFLICT DO NOTHING RETURNING id
         )
         INSERT INTO programme_tasks
           (id, programme_id, week, sort_order, text, action, biometric_type, article_id)
         SELECT task.id, inserted_programme.id, week, "sortOrder", text, action, "biometricType",
           "articleId"
         FROM inserted_programme, json_to_recordset($9) AS task (
           id text, week integer, "sortOrder" integer, text text, action text,
           "biometricType" text, "articleId" text
         )`,
        [
          programme.id,
          programme.title,
          programme.summary,
          programme.pillar,
          programme.conditions,
          programme.focusCondition,
          programme.weeks,
          programme.weekTitles,
          JSON.stringify(tasks),
        ],
      );
    },

    listJoinableProgrammes() {
      return database.queryRows(
        `SELECT ${PROGRAMME_COLUMNS} FROM programmes WHERE archived_at IS NULL ORDER BY weeks, title`,
      );
    },

    findProgramme(id) {
      return database.queryRow(`SELECT ${PROGRAMME_COLUMNS} FROM programmes WHERE id = $1`, [id]);
    },

    /** Returns tasks in order. articleId and articleTitle are null unless the article is readable at now. */
    listTasks(programmeId, now) {
      return database.queryRows(
        `SELECT ${TASK_COLUMNS}
         FROM programme_tasks AS task ${buildTaskArticleJoin('$2')}
         WHERE task.programme_id = $1
         ORDER BY task.week, task.sort_order`,
        [programmeId, now],
      );
    },
  };
}
