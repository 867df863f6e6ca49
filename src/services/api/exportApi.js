export function createExportApi() {
  return {};
}
