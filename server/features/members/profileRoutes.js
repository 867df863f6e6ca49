import { updateProfile } from './profileService.js';
import {
  CONDITIONS,
  HEIGHT_LIMITS_CM,
  MAX_DISPLAY_NAME_LENGTH,
  PILLARS,
  PROFILE_STEP_COUNT,
  SEXES,
} from '../../../domain/profile.js';
import { CONVERTIBLE_MEASURES, UNITS_BY_MEASURE } from '../../../domain/units.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildRangeSchema,
  buildTextSchema,
  dateSchema,
} from '../../http/schemas.js';

const unitsSchema = buildObjectSchema(
  Object.fromEntries(
    CONVERTIBLE_MEASURES.map((measure) => [
      measure,
      buildEnumSchema(UNITS_BY_MEASURE[measure].map((unit) => unit.symbol)),
    ]),
  ),
);

const profileChangesSchema = buildObjectSchema({
  displayName: { ...buildTextSchema(MAX_DISPLAY_NAME_LENGTH), nullable: true },
  birthDate: dateSchema,
  sex: buildEnumSchema(SEXES),
  heightCm: buildRangeSchema('number', HEIGHT_LIMITS_CM),
  smoker: { type: 'boolean' },
  conditions: { type: 'array', items: buildEnumSchema(CONDITIONS), uniqueItems: true },
  goals: { type: 'array', items: buildEnumSchema(PILLARS), uniqueItems: true, minItems: 1 },
  profileStep: { type: 'integer', minimum: 0, maximum: PROFILE_STEP_COUNT },
  timeZone: { type: 'string', maxLength: 64, format: 'time-zone' },
  units: unitsSchema,
  messageEmailsEnabled: { type: 'boolean' },
});

export function registerProfileRoutes(server, { repositories }) {
  server.get('/me', {
    config: { accessPolicy: 'account' },
    schema: { summary: 'Get the signed-in account', description: 'Returns the Member.' },
    handler: (request) => request.account,
  });

  server.patch('/me', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'Update profile fields',
      description:
        'Returns the Member. `units` is merged with the stored choices, and `profileStep` never decreases.',
      body: profileChangesSchema,
    },
    handler: (request) => updateProfile(repositories, request, request.body),
  });
}
