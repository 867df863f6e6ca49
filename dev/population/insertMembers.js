import { PROFILE_STEP_COUNT } from '../../domain/profile.js';

const INSERT_MEMBERS = `
  INSERT INTO members (
    id, email, display_name, coach_id, birth_date, sex, height_cm, smoker, conditions, goals,
    time_zone, profile_step, created_at
  )
  SELECT id, email, "displayName", "coachId", "birthDate", sex, "heightCm", smoker, conditions,
    goals, "timeZone", ${PROFILE_STEP_COUNT}, midnight
  FROM profiles JOIN days ON member_id = id AND day_index = 0`;

const INSERT_MEDICATIONS = `
  INSERT INTO medications (member_id, id, rxcui, name, added_at)
  SELECT member_id, md5('medication:' || rxcui)::uuid, rxcui, name, midnight
  FROM profiles
  JOIN days ON member_id = id AND day_index = 0
  JOIN medication_catalogue ON rxcui = ANY (rxcuis)`;

export async function insertMembers(transaction) {
  await transaction.queryRows(INSERT_MEMBERS);
  await transaction.queryRows(INSERT_MEDICATIONS);
}
