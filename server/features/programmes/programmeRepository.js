export function createProgrammeRepository() {
  return {};
}
