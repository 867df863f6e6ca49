import { createAccessLogApi } from './accessLogApi';
import { createAccountApi } from './accountApi';
import { createActivityApi } from './activityApi';
import { createAlertApi } from './alertApi';
import { createArticleApi } from './articleApi';
import { createAssessmentApi } from './assessmentApi';
import { createAuthApi } from './authApi';
import { createBiometricApi } from './biometricApi';
import { createCheckInApi } from './checkInApi';
import { createDishApi } from './dishApi';
import { createEnrolmentApi } from './enrolmentApi';
import { createExportApi } from './exportApi';
import { createFoodEntryApi } from './foodEntryApi';
import { createHomeApi } from './homeApi';
import { createLabApi } from './labApi';
import { createMedicationApi } from './medicationApi';
import { createMemberListApi } from './memberListApi';
import { createMessageApi } from './messageApi';
import { createOfferApi } from './offerApi';
import { createProfileApi } from './profileApi';
import { createProgrammeApi } from './programmeApi';
import { createRecommendationApi } from './recommendationApi';
import { createSavedReplyApi } from './savedReplyApi';
import { createScoreApi } from './scoreApi';
import { createSeriesApi } from './seriesApi';
import { createWeeklyReviewApi } from './weeklyReviewApi';

export function createApi(client) {
  return {
    accessLog: createAccessLogApi(client),
    account: createAccountApi(client),
    activity: createActivityApi(client),
    alerts: createAlertApi(client),
    articles: createArticleApi(client),
    assessments: createAssessmentApi(client),
    auth: createAuthApi(client),
    biometrics: createBiometricApi(client),
    checkIns: createCheckInApi(client),
    dishes: createDishApi(client),
    enrolments: createEnrolmentApi(client),
    exports: createExportApi(client),
    foodEntries: createFoodEntryApi(client),
    home: createHomeApi(client),
    labs: createLabApi(client),
    medications: createMedicationApi(client),
    memberList: createMemberListApi(client),
    messages: createMessageApi(client),
    offers: createOfferApi(client),
    profile: createProfileApi(client),
    programmes: createProgrammeApi(client),
    recommendations: createRecommendationApi(client),
    savedReplies: createSavedReplyApi(client),
    scores: createScoreApi(client),
    series: createSeriesApi(client),
    weeklyReview: createWeeklyReviewApi(client),
  };
}
