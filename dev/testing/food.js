/** Sends one serving of Spaghetti bolognese, 400 kcal, for lunch unless fields differ. */
export function postFoodEntry(member, fields) {
  return member.post('/food-entries', {
    meal: 'lunch',
    dishId: 'spaghetti-bolognese',
    servings: 1,
    ...fields,
  });
}

/** Calls postFoodEntry and returns the stored record. */
export async function addFoodEntry(member, fields) {
  return (await postFoodEntry(member, fields)).body;
}

export async function listFoodEntries(member) {
  return (await member.get('/food-entries')).body.items;
}

/** Sends Allotment stew, 141.1 kcal a serving, unless fields differ. */
export function postPrivateDish(member, fields) {
  return member.post('/private-dishes', {
    name: 'Allotment stew',
    kcalPerServing: 141.1,
    ...fields,
  });
}

/** Calls postPrivateDish and returns the stored record. */
export async function addPrivateDish(member, fields) {
  return (await postPrivateDish(member, fields)).body;
}

export async function listPrivateDishes(member) {
  return (await member.get('/private-dishes')).body.items;
}
