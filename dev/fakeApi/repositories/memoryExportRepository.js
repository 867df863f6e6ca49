export function createMemoryExportRepository() {
  return {};
}
