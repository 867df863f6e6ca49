/** The kinds of data whose reading by a coach is recorded, with the words that members see. */
export const DATA_KIND_LABELS = {
  profile: 'Profile',
  scores: 'Scores',
  charts: 'Charts',
  biometrics: 'Readings',
  food: 'Food log',
  activity: 'Activity',
  labs: 'Lab results',
  lab_files: 'Lab reports',
  medications: 'Medications',
  assessments: 'Questionnaire answers',
  programmes: 'Programme progress',
  recommendations: 'Recommendations',
  messages: 'Messages',
  alerts: 'Urgent readings',
  check_ins: 'Daily check-ins',
  weekly_review: 'Weekly review',
};
