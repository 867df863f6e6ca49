export async function repeatInSequence(callCount, callback) {
  for (let index = 0; index < callCount; index += 1) {
    await callback();
  }
}

/** Resolves to the results of all calls. */
export function repeatConcurrently(callCount, callback) {
  return Promise.all(Array.from({ length: callCount }, () => callback()));
}
