import { createHash } from 'node:crypto';

/** Returns the id of the generated record called name. It equals `md5(name)::uuid` in SQL. */
export function getGeneratedId(name) {
  const hash = createHash('md5').update(name).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
