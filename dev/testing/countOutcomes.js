/** Counts responses by error code, and successful ones by status. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { body, status } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
