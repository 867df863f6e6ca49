export function createMemberListApi() {
  return {};
}
