export async function loadDishContent() {}
