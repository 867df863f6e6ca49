import { DAY_MS } from './dates.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_NOTICE_INTERVAL_MS = DAY_MS;

/** Counts code points, as JSON Schema's maxLength and PostgreSQL's char_length do. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** A member's message is addressed to whoever coaches them now, so the recipient is a role. */
export function getRecipientRole(message) {
  return message.senderId === message.memberId ? 'coach' : 'member';
}
