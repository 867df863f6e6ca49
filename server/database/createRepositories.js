import { createAccessLogRepository } from '../features/accessLog/accessLogRepository.js';
import { createAlertRepository } from '../features/alerts/alertRepository.js';
import { createBiometricRepository } from '../features/biometrics/biometricRepository.js';
import { createHomeRepository } from '../features/home/homeRepository.js';
import { createMemberRepository } from '../features/members/memberRepository.js';
import { createScoreRepository } from '../features/scores/scoreRepository.js';
import { createSeriesRepository } from '../features/series/seriesRepository.js';
import { createSessionRepository } from '../features/sessions/sessionRepository.js';

function createFeatureRepositories(database) {
  return {
    accessLog: createAccessLogRepository(database),
    alerts: createAlertRepository(database),
    biometrics: createBiometricRepository(database),
    home: createHomeRepository(database),
    members: createMemberRepository(database),
    scores: createScoreRepository(database),
    series: createSeriesRepository(database),
    sessions: createSessionRepository(database),
  };
}

export function createRepositories(database) {
  return {
    ...createFeatureRepositories(database),
    checkConnection: () => database.queryRow('SELECT 1'),
    /** Calls callback with the same repositories, bound to one transaction. */
    runInTransaction: (callback) =>
      database.runInTransaction((transaction) => callback(createFeatureRepositories(transaction))),
  };
}
