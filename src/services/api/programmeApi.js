export function createProgrammeApi() {
  return {};
}
