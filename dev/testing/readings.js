/** Saves one reading of each type in valuesByType as member, and returns the response. */
export function postReadings(member, valuesByType, sharedFields) {
  const readings = Object.entries(valuesByType).map(([type, value]) => ({
    type,
    value,
    ...sharedFields,
  }));
  return member.post('/biometrics', { readings });
}

/** Saves one reading as member and returns the stored record. */
export async function addReading(member, type, value, fields) {
  const response = await postReadings(member, { [type]: value }, fields);
  return response.body.readings[0];
}

export async function listReadingValues(member, type) {
  const response = await member.get(`/biometrics?type=${type}`);
  return response.body.items.map((reading) => reading.value);
}
