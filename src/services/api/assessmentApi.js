export function createAssessmentApi(client) {
  return {
    listResponses: (query) => client.get('/assessments', query),
    saveResponse: (response) => client.post('/assessments', response),
  };
}
