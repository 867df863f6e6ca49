import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_SEARCH_TEXT_LENGTH } from '../../domain/lists.js';
import { SERIES_DAY_COUNTS } from '../../domain/series.js';

export const uuidSchema = { type: 'string', format: 'uuid' };
export const dateSchema = { type: 'string', format: 'date' };
export const instantSchema = { type: 'string', format: 'date-time' };
export const searchTextSchema = {
  type: 'string',
  format: 'text',
  maxLength: MAX_SEARCH_TEXT_LENGTH,
};

/** The id of published content: an article, programme, task, dish or offer. */
export const contentIdSchema = buildTextSchema(100);

export const idParamsSchema = buildObjectSchema({ id: uuidSchema }, ['id']);
export const contentIdParamsSchema = buildObjectSchema({ id: contentIdSchema }, ['id']);

export const memberIdQueryProperties = {
  memberId: { ...uuidSchema, description: 'Required from a coach: an assigned member.' },
};

const cursorSchema = {
  type: 'string',
  maxLength: 200,
  description: 'nextCursor of the previous page.',
};
const limitSchema = buildRangeSchema('integer', { min: 1, max: MAX_PAGE_SIZE });

export const pageQueryProperties = {
  cursor: cursorSchema,
  limit: { ...limitSchema, default: DEFAULT_PAGE_SIZE },
};

/** For slicePage, which returns the whole list unless it is given a limit. */
export const shortListQueryProperties = { cursor: cursorSchema, limit: limitSchema };
export const shortListQuerySchema = buildObjectSchema(shortListQueryProperties);

export const memberQuerySchema = buildObjectSchema(memberIdQueryProperties);
export const memberPageQuerySchema = buildObjectSchema({
  ...memberIdQueryProperties,
  ...pageQueryProperties,
});
export const memberPeriodQuerySchema = buildObjectSchema({
  ...memberIdQueryProperties,
  dayCount: { type: 'integer', enum: SERIES_DAY_COUNTS, default: SERIES_DAY_COUNTS[0] },
});

export function buildObjectSchema(properties, required = []) {
  return { type: 'object', properties, required, additionalProperties: false };
}

export function buildTextSchema(maxLength) {
  return { type: 'string', format: 'non-blank-text', maxLength };
}

export function buildEnumSchema(values) {
  return { type: 'string', enum: values };
}

export function buildRangeSchema(type, { min, max }) {
  return { type, minimum: min, maximum: max };
}
