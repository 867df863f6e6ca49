/** Calls a function of the admin schema with named arguments, and returns its rows. */
export function callAdmin({ database }, functionName, valuesByName) {
  const argumentList = Object.keys(valuesByName).map((name, index) => `${name} => $${index + 1}`);
  return database.queryRows(
    `SELECT * FROM admin.${functionName}(${argumentList.join(', ')})`,
    Object.values(valuesByName),
  );
}

export function publishArticle(api, fields) {
  return callAdmin(api, 'publish_article', {
    id: 'winter-walks',
    title: 'Winter walks',
    body_markdown: 'Wrap up warm.',
    published_at: '2027-01-01T00:00:00Z',
    ...fields,
  });
}

export function publishOffer(api, fields) {
  return callAdmin(api, 'publish_offer', {
    id: 'fruit-box',
    partner: 'Example Grocers',
    title: 'A free fruit box',
    detail: 'With your first order.',
    code: 'FRUIT1',
    valid_until: '2027-06-30',
    ...fields,
  });
}

export const PIEROGI = { id: 'pierogi', name: 'Pierogi', kcalPerServing: 300 };

export function publishCuisineCard(api, { dishes = [PIEROGI], ...fields } = {}) {
  return callAdmin(api, 'publish_cuisine_card', {
    id: 'polish',
    name: 'Polish',
    emoji: '🥟',
    dishes: JSON.stringify(dishes),
    ...fields,
  });
}

/** Returns the tasks of a two-week programme. Their ids are programmeId with -a, -b and -c. */
export function buildTasks(programmeId) {
  return [
    { id: `${programmeId}-a`, week: 1, text: 'Walk' },
    { id: `${programmeId}-b`, week: 1, text: 'Stretch' },
    { id: `${programmeId}-c`, week: 2, text: 'Swim' },
  ];
}

export function publishProgramme(api, { id = 'starter', tasks = buildTasks(id), ...fields } = {}) {
  return callAdmin(api, 'publish_programme', {
    id,
    title: 'Starter',
    summary: 'Two gentle weeks.',
    pillar: 'exercise',
    week_titles: ['Begin', 'Continue'],
    tasks: JSON.stringify(tasks),
    ...fields,
  });
}
