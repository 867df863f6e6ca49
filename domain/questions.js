export const MAX_ANSWER_VALUE = 4;

/** labels run from the least healthy choice (value 0) to the healthiest (MAX_ANSWER_VALUE). */
export function buildOptions(labels) {
  return labels.map((label, value) => ({ value, label }));
}
