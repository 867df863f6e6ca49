/**
 * The lists of the JSON export, by property name. Fields are the camelCase names of columns.
 * sortFields are unique among one member's rows, and follow an index where the table grows daily.
 */
export const EXPORTED_TABLES = {
  activationCodes: {
    tableName: 'activation_codes',
    fields: ['id', 'status', 'cohort', 'coachId', 'createdAt', 'expiresAt'],
    sortFields: ['id'],
  },
  medications: {
    tableName: 'medications',
    fields: ['id', 'rxcui', 'name', 'addedAt'],
    sortFields: ['addedAt', 'sequenceNumber'],
  },
  assessmentResponses: {
    tableName: 'assessment_responses',
    fields: ['id', 'kind', 'answers', 'pillarScores', 'completedAt'],
    sortFields: ['completedAt', 'sequenceNumber'],
  },
  biometrics: {
    tableName: 'biometrics',
    fields: ['id', 'type', 'value', 'source', 'measuredAt', 'localDate', 'labResultId', 'alertId'],
    sortFields: ['type', 'measuredAt', 'sequenceNumber'],
  },
  deletedBiometrics: { tableName: 'reading_tombstones', fields: ['id'], sortFields: ['id'] },
  alerts: {
    tableName: 'alerts',
    fields: ['id', 'kind', 'createdAt', 'resolvedAt'],
    sortFields: ['createdAt', 'id'],
  },
  scores: {
    tableName: 'scores',
    fields: ['id', 'localDate', 'health', 'lifestyle', 'computedAt'],
    sortFields: ['localDate'],
  },
  labResults: {
    tableName: 'lab_results',
    fields: [
      'id',
      'test',
      'value',
      'unit',
      'fileId',
      'status',
      'enteredBy',
      'takenAt',
      'createdAt',
    ],
    sortFields: ['takenAt', 'sequenceNumber'],
  },
  labFiles: { tableName: 'lab_files', fields: ['id', 'fileName', 'byteCount'], sortFields: ['id'] },
  foodEntries: {
    tableName: 'food_entries',
    fields: [
      'id',
      'meal',
      'dishId',
      'dishName',
      'servingLabel',
      'servingGrams',
      'kcalPerServing',
      'nutrientsPerServing',
      'servings',
      'kcal',
      'loggedAt',
      'localDate',
    ],
    sortFields: ['loggedAt', 'sequenceNumber'],
  },
  privateDishes: {
    tableName: 'private_dishes',
    fields: [
      'id',
      'name',
      'servingGrams',
      'kcalPerServing',
      'proteinGrams',
      'carbohydrateGrams',
      'fibreGrams',
      'sodiumMilligrams',
      'createdAt',
    ],
    sortFields: ['createdAt', 'sequenceNumber'],
  },
  activityDays: {
    tableName: 'activity_days',
    fields: ['id', 'date', 'source', 'exerciseMinutes', 'steps', 'syncedAt'],
    sortFields: ['date', 'source'],
  },
  deletedActivityDays: {
    tableName: 'activity_tombstones',
    fields: ['date', 'source', 'exerciseMinutes', 'steps'],
    sortFields: ['date', 'source'],
  },
  checkIns: {
    tableName: 'check_ins',
    fields: ['localDate', 'sleep', 'stress', 'social', 'savedAt'],
    sortFields: ['localDate'],
  },
  enrolments: {
    tableName: 'enrolments',
    fields: ['id', 'programmeId', 'status', 'startedAt'],
    sortFields: ['startedAt', 'sequenceNumber'],
  },
  taskTicks: {
    tableName: 'task_ticks',
    fields: ['enrolmentId', 'taskId', 'tickedAt', 'localDate'],
    sortFields: ['enrolmentId', 'taskId'],
  },
  recommendations: {
    tableName: 'recommendations',
    fields: ['id', 'coachId', 'questionId', 'pillar', 'text', 'done', 'createdAt'],
    sortFields: ['createdAt', 'sequenceNumber'],
  },
  messages: {
    tableName: 'messages',
    fields: ['id', 'senderId', 'body', 'sentAt', 'readAt'],
    sortFields: ['sentAt', 'sequenceNumber'],
  },
  messageNotices: { tableName: 'message_notices', fields: ['sentAt'], sortFields: ['sentAt'] },
  accessLogEntries: {
    tableName: 'access_log_entries',
    fields: ['localDate', 'coachId', 'coachName', 'dataKind'],
    sortFields: ['localDate', 'coachId', 'dataKind'],
  },
};
