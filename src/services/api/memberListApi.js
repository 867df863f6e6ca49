export function createMemberListApi(client) {
  return {
    listMembers: (query) => client.get('/members', query),
    getMember: (memberId) => client.get(`/members/${memberId}`),
  };
}
