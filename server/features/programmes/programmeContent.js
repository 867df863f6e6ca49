import { readContentJsonDirectory } from '../../content/contentFiles.js';

export async function loadProgrammeContent(repositories) {
  for (const { tasks, ...programme } of readContentJsonDirectory('programmes')) {
    await repositories.programmes.insertProgrammeIfMissing(
      { focusCondition: null, ...programme },
      tasks.map((task, sortOrder) => ({ biometricType: null, ...task, sortOrder })),
    );
  }
}
