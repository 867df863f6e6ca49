import { loadArticleContent } from './articles/articleContent.js';
import { loadDishContent } from './dishes/dishContent.js';
import { loadMedicationContent } from './medications/medicationContent.js';
import { loadProgrammeContent } from './programmes/programmeContent.js';

/** Stores the seed content that is missing. It never changes a stored row, so it is repeatable. */
export function loadContent(repositories) {
  return repositories.runInTransaction(async (transaction) => {
    await loadArticleContent(transaction);
    await loadDishContent(transaction);
    await loadMedicationContent(transaction);
    await loadProgrammeContent(transaction);
  });
}
