/** Returns byteCount bytes that start with a PDF header. The odd-length fill exposes offset errors. */
export function buildPdf(byteCount = 1024) {
  const content = Buffer.alloc(byteCount, Buffer.from([0, 13, 10, 45, 128, 200, 255]));
  content.write('%PDF-1.7\n');
  return content;
}

/** Uploads content as member, and returns the response. */
export function uploadLabFile(
  member,
  { content = buildPdf(), partName = 'report.pdf', ...fields } = {},
) {
  const formData = new FormData();
  formData.append('file', new Blob([content], { type: 'application/pdf' }), partName);
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return member.post('/labs/upload', formData);
}

/** Saves one typed result as member, and returns the stored record. */
export async function addLabResult(member, test, value, unit, fields) {
  const response = await member.post('/labs', { test, value, unit, ...fields });
  return response.body;
}

export async function listLabResults(member) {
  const response = await member.get('/labs');
  return response.body.items;
}
