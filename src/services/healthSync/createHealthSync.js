export function createHealthSync() {
  return {};
}
