// Returns a number from 0 up to 1 that depends only on its arguments, unlike random(), whose
// sequence depends on the query plan.
const CREATE_NOISE_FUNCTION = `
  CREATE OR REPLACE FUNCTION pg_temp.get_noise(name text, seed bigint) RETURNS float8
  LANGUAGE sql IMMUTABLE AS 'SELECT (hashtextextended(name, seed) & 65535) / 65536::float8'`;

const CREATE_PROFILES = `
  CREATE TEMPORARY TABLE profiles ON COMMIT DROP AS
  SELECT *, "dayCount" - 1 - "inactiveDayCount" AS last_day_index
  FROM json_to_recordset($1) AS profile (
    seed bigint, id uuid, email text, "displayName" text, "coachId" uuid, "birthDate" date,
    sex text, "heightCm" float8, smoker boolean, conditions text[], goals text[], "timeZone" text,
    rxcuis text[], "programmeId" text, "dayCount" integer, "inactiveDayCount" integer,
    improvement float8, "startWeightKg" float8, "startWaistCm" float8, "startSystolic" float8,
    "startHba1c" float8, "startLdl" float8
  )`;

// progress rises from 0 to the profile's improvement, with a setback halfway.
const CREATE_DAYS = `
  CREATE TEMPORARY TABLE days ON COMMIT DROP AS
  SELECT
    id AS member_id, day_index, local_date, generated_at,
    seed * 100000 + day_index AS day_seed,
    local_date::timestamp AT TIME ZONE "timeZone" AS midnight,
    improvement * (elapsed_ratio + 0.21 * sin(2 * pi() * elapsed_ratio)) AS progress
  FROM profiles, CAST($1 AS timestamptz) AS generated_at,
    generate_series(0, last_day_index) AS day_index,
    LATERAL (
      SELECT
        (generated_at AT TIME ZONE "timeZone")::date - "dayCount" + 1 + day_index AS local_date,
        day_index::float8 / "dayCount" AS elapsed_ratio
    ) AS day
  ORDER BY local_date, seed`;

/**
 * Creates the temporary tables that the generator's statements read: `profiles`, with a row per
 * member, and `days`, with a row per member and day. `days` is in date order, so one member's rows
 * are spread over many pages, as they are in production.
 */
export async function createWorkTables(transaction, profiles, now) {
  await transaction.queryRows(CREATE_NOISE_FUNCTION);
  await transaction.queryRows(CREATE_PROFILES, [JSON.stringify(profiles)]);
  await transaction.queryRows(CREATE_DAYS, [now]);
  await transaction.queryRows('ANALYZE profiles, days');
}
