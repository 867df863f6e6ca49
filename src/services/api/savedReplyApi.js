export function createSavedReplyApi(client) {
  return {
    listReplies: (query) => client.get('/saved-replies', query),
    saveReply: (reply) => client.post('/saved-replies', reply),
    deleteReply: (id) => client.delete(`/saved-replies/${id}`),
  };
}
