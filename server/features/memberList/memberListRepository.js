export function createMemberListRepository() {
  return {};
}
