export const MEMBER_COLUMNS = `
  members.id, members.email, members.activation_code_id AS "activationCodeId", members.role,
  members.coach_id AS "coachId",
  (SELECT display_name FROM members AS coaches WHERE coaches.id = members.coach_id) AS "coachName",
  members.display_name AS "displayName", members.birth_date AS "birthDate", members.sex,
  members.height_cm AS "heightCm", members.smoker, members.conditions, members.goals,
  members.profile_step AS "profileStep", members.time_zone AS "timeZone", members.units,
  members.message_emails_enabled AS "messageEmailsEnabled", members.created_at AS "createdAt"`;

export function createMemberRepository(database) {
  return {
    insertMember({ email, role, activationCodeId, coachId, createdAt }) {
      return database.queryRow(
        `INSERT INTO members (email, role, activation_code_id, coach_id, created_at)
         VALUES ($1, $2, $3, $4, $5)
         RETURNING ${MEMBER_COLUMNS}`,
        [email, role, activationCodeId, coachId, createdAt],
      );
    },

    findMember(memberId) {
      return database.queryRow(`SELECT ${MEMBER_COLUMNS} FROM members WHERE id = $1`, [memberId]);
    },

    updateProfile(memberId, profile) {
      return database.queryRow(
        `UPDATE members
         SET display_name = $2, birth_date = $3, sex = $4, height_cm = $5, smoker = $6,
           conditions = $7, goals = $8, profile_step = $9, time_zone = $10, units = $11,
           message_emails_enabled = $12
         WHERE id = $1
         RETURNING ${MEMBER_COLUMNS}`,
        [
          memberId,
          profile.displayName,
          profile.birthDate,
          profile.sex,
          profile.heightCm,
          profile.smoker,
          profile.conditions,
          profile.goals,
          profile.profileStep,
          profile.timeZone,
          profile.units,
          profile.messageEmailsEnabled,
        ],
      );
    },
  };
}
