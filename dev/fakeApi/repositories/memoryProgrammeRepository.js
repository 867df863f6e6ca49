import { omitSequenceNumber } from '../memoryRows.js';

export function createMemoryProgrammeRepository(database) {
  const articles = database.getTable('articles');
  const programmes = database.getTable('programmes');
  const programmeTasks = database.getTable('programme_tasks');

  function toTask({ id, week, text, action, biometricType, articleId }, now) {
    const article = articles
      .listRows({ id: articleId, archivedAt: null })
      .find((row) => row.publishedAt <= now.toISOString());
    return {
      id,
      week,
      text,
      action,
      biometricType,
      articleId: article?.id ?? null,
      articleTitle: article?.title ?? null,
    };
  }

  return {
    async insertProgrammeIfMissing(programme, tasks) {
      if (programmes.findRow({ id: programme.id })) {
        return;
      }
      programmes.insertRow({ ...programme, archivedAt: null });
      for (const task of tasks) {
        programmeTasks.insertRow({ ...task, programmeId: programme.id });
      }
    },

    async listJoinableProgrammes() {
      return programmes
        .listRows({ archivedAt: null })
        .sort(
          (first, second) => first.weeks - second.weeks || first.title.localeCompare(second.title),
        )
        .map(omitSequenceNumber);
    },

    async findProgramme(id) {
      const row = programmes.findRow({ id });
      return row && omitSequenceNumber(row);
    },

    async listTasks(programmeId, now) {
      return programmeTasks
        .listRows({ programmeId })
        .sort((first, second) => first.week - second.week || first.sortOrder - second.sortOrder)
        .map((row) => toTask(row, now));
    },
  };
}
