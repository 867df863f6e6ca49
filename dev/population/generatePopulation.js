import { createWorkTables } from './createWorkTables.js';
import { insertAssessments } from './insertAssessments.js';
import { insertCoaching } from './insertCoaching.js';
import { insertDailyHabits } from './insertDailyHabits.js';
import { insertFood } from './insertFood.js';
import { insertMeasurements } from './insertMeasurements.js';
import { insertMembers } from './insertMembers.js';
import { insertScores } from './insertScores.js';

/** Returns the new coach's id. */
export async function createCoach(database, email, displayName) {
  const { id } = await database.queryRow('SELECT admin.create_coach($1, $2) AS id', [
    email,
    displayName,
  ]);
  return id;
}

/**
 * Inserts a fictional member, with a history up to now, for each result of buildMemberProfile in
 * profiles. It needs the seed content. Call it once per transaction.
 */
export async function generatePopulation(transaction, profiles, now) {
  // Compiling these statements takes longer than running them.
  await transaction.queryRows("SET LOCAL jit = off; SET LOCAL work_mem = '64MB'");
  await createWorkTables(transaction, profiles, now);
  await insertMembers(transaction);
  await insertMeasurements(transaction);
  await insertFood(transaction);
  await insertDailyHabits(transaction);
  await insertAssessments(transaction);
  await insertCoaching(transaction);
  await insertScores(transaction, profiles);
}
