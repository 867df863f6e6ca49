import { DAY_MS } from './dates.js';

export const INACTIVITY_DURATION_MS = 14 * DAY_MS;

/** Why a member needs their coach, most pressing first. */
export const ATTENTION_REASONS = ['alerts', 'unread', 'labs', 'inactive'];
export const MEMBER_FILTERS = ['all', ...ATTENTION_REASONS];
