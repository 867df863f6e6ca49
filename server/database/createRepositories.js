import { createAccessLogRepository } from '../features/accessLog/accessLogRepository.js';
import { createAccountRepository } from '../features/account/accountRepository.js';
import { createActivityRepository } from '../features/activity/activityRepository.js';
import { createAlertRepository } from '../features/alerts/alertRepository.js';
import { createArticleRepository } from '../features/articles/articleRepository.js';
import { createAssessmentRepository } from '../features/assessments/assessmentRepository.js';
import { createAuthRepository } from '../features/auth/authRepository.js';
import { createBiometricRepository } from '../features/biometrics/biometricRepository.js';
import { createCheckInRepository } from '../features/checkIns/checkInRepository.js';
import { createDishRepository } from '../features/dishes/dishRepository.js';
import { createEnrolmentRepository } from '../features/enrolments/enrolmentRepository.js';
import { createExportRepository } from '../features/exports/exportRepository.js';
import { createFoodEntryRepository } from '../features/foodEntries/foodEntryRepository.js';
import { createHomeRepository } from '../features/home/homeRepository.js';
import { createLabRepository } from '../features/labs/labRepository.js';
import { createMedicationRepository } from '../features/medications/medicationRepository.js';
import { createMemberListRepository } from '../features/memberList/memberListRepository.js';
import { createMemberRepository } from '../features/members/memberRepository.js';
import { createMessageRepository } from '../features/messages/messageRepository.js';
import { createOfferRepository } from '../features/offers/offerRepository.js';
import { createProgrammeRepository } from '../features/programmes/programmeRepository.js';
import { createRecommendationRepository } from '../features/recommendations/recommendationRepository.js';
import { createSavedReplyRepository } from '../features/savedReplies/savedReplyRepository.js';
import { createScoreRepository } from '../features/scores/scoreRepository.js';
import { createSeriesRepository } from '../features/series/seriesRepository.js';
import { createSessionRepository } from '../features/sessions/sessionRepository.js';
import { createWeeklyReviewRepository } from '../features/weeklyReview/weeklyReviewRepository.js';

function createFeatureRepositories(database) {
  return {
    accessLog: createAccessLogRepository(database),
    account: createAccountRepository(database),
    activity: createActivityRepository(database),
    alerts: createAlertRepository(database),
    articles: createArticleRepository(database),
    assessments: createAssessmentRepository(database),
    auth: createAuthRepository(database),
    biometrics: createBiometricRepository(database),
    checkIns: createCheckInRepository(database),
    dishes: createDishRepository(database),
    enrolments: createEnrolmentRepository(database),
    exports: createExportRepository(database),
    foodEntries: createFoodEntryRepository(database),
    home: createHomeRepository(database),
    labs: createLabRepository(database),
    medications: createMedicationRepository(database),
    memberList: createMemberListRepository(database),
    members: createMemberRepository(database),
    messages: createMessageRepository(database),
    offers: createOfferRepository(database),
    programmes: createProgrammeRepository(database),
    recommendations: createRecommendationRepository(database),
    savedReplies: createSavedReplyRepository(database),
    scores: createScoreRepository(database),
    series: createSeriesRepository(database),
    sessions: createSessionRepository(database),
    weeklyReview: createWeeklyReviewRepository(database),
  };
}

export function createRepositories(database) {
  return {
    ...createFeatureRepositories(database),
    checkConnection: () => database.queryRow('SELECT 1'),
    /** Calls callback with the same repositories, bound to one transaction. */
    runInTransaction: (callback, rowLock) =>
      database.runInTransaction(
        (transaction) => callback(createFeatureRepositories(transaction)),
        rowLock,
      ),
  };
}
