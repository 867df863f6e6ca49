import { createMemoryAccessLogRepository } from './repositories/memoryAccessLogRepository.js';
import { createMemoryAccountRepository } from './repositories/memoryAccountRepository.js';
import { createMemoryActivityRepository } from './repositories/memoryActivityRepository.js';
import { createMemoryAlertRepository } from './repositories/memoryAlertRepository.js';
import { createMemoryArticleRepository } from './repositories/memoryArticleRepository.js';
import { createMemoryAssessmentRepository } from './repositories/memoryAssessmentRepository.js';
import { createMemoryAuthRepository } from './repositories/memoryAuthRepository.js';
import { createMemoryBiometricRepository } from './repositories/memoryBiometricRepository.js';
import { createMemoryCheckInRepository } from './repositories/memoryCheckInRepository.js';
import { createMemoryDishRepository } from './repositories/memoryDishRepository.js';
import { createMemoryEnrolmentRepository } from './repositories/memoryEnrolmentRepository.js';
import { createMemoryExportRepository } from './repositories/memoryExportRepository.js';
import { createMemoryFoodEntryRepository } from './repositories/memoryFoodEntryRepository.js';
import { createMemoryHomeRepository } from './repositories/memoryHomeRepository.js';
import { createMemoryLabRepository } from './repositories/memoryLabRepository.js';
import { createMemoryMedicationRepository } from './repositories/memoryMedicationRepository.js';
import { createMemoryMemberListRepository } from './repositories/memoryMemberListRepository.js';
import { createMemoryMemberRepository } from './repositories/memoryMemberRepository.js';
import { createMemoryMessageRepository } from './repositories/memoryMessageRepository.js';
import { createMemoryOfferRepository } from './repositories/memoryOfferRepository.js';
import { createMemoryProgrammeRepository } from './repositories/memoryProgrammeRepository.js';
import { createMemoryRecommendationRepository } from './repositories/memoryRecommendationRepository.js';
import { createMemorySavedReplyRepository } from './repositories/memorySavedReplyRepository.js';
import { createMemoryScoreRepository } from './repositories/memoryScoreRepository.js';
import { createMemorySeriesRepository } from './repositories/memorySeriesRepository.js';
import { createMemorySessionRepository } from './repositories/memorySessionRepository.js';
import { createMemoryWeeklyReviewRepository } from './repositories/memoryWeeklyReviewRepository.js';

export function createMemoryRepositories(database) {
  const repositories = {
    accessLog: createMemoryAccessLogRepository(database),
    account: createMemoryAccountRepository(database),
    activity: createMemoryActivityRepository(database),
    alerts: createMemoryAlertRepository(database),
    articles: createMemoryArticleRepository(database),
    assessments: createMemoryAssessmentRepository(database),
    auth: createMemoryAuthRepository(database),
    biometrics: createMemoryBiometricRepository(database),
    checkIns: createMemoryCheckInRepository(database),
    dishes: createMemoryDishRepository(database),
    enrolments: createMemoryEnrolmentRepository(database),
    exports: createMemoryExportRepository(database),
    foodEntries: createMemoryFoodEntryRepository(database),
    home: createMemoryHomeRepository(database),
    labs: createMemoryLabRepository(database),
    medications: createMemoryMedicationRepository(database),
    memberList: createMemoryMemberListRepository(database),
    members: createMemoryMemberRepository(database),
    messages: createMemoryMessageRepository(database),
    offers: createMemoryOfferRepository(database),
    programmes: createMemoryProgrammeRepository(database),
    recommendations: createMemoryRecommendationRepository(database),
    savedReplies: createMemorySavedReplyRepository(database),
    scores: createMemoryScoreRepository(database),
    series: createMemorySeriesRepository(database),
    sessions: createMemorySessionRepository(database),
    weeklyReview: createMemoryWeeklyReviewRepository(database),
  };
  return {
    ...repositories,
    checkConnection: async () => {},
    // There is no rollback or isolation: tests of those run on PostgreSQL.
    runInTransaction: (callback) => callback(repositories),
  };
}
