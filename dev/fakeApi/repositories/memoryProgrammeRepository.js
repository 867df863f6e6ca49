export function createMemoryProgrammeRepository() {
  return {};
}
