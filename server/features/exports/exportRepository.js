export function createExportRepository() {
  return {};
}
