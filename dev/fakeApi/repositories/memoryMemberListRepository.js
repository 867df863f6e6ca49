export function createMemoryMemberListRepository() {
  return {};
}
