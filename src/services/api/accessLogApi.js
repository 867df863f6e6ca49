export function createAccessLogApi() {
  return {};
}
