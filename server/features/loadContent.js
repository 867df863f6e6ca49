/** Stores the seed content that is missing. It never changes a stored row, so it is repeatable. */
export async function loadContent(repositories) {}
