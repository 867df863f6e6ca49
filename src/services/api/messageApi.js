export function createMessageApi(client) {
  return {
    listMessages: (query) => client.get('/messages', query),
    sendMessage: (message, query) => client.post('/messages', message, query),
    markMessagesRead: (throughMessageId, query) =>
      client.post('/messages/read', { throughMessageId }, query),
  };
}
