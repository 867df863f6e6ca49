import { createMemoryAccessLogRepository } from './repositories/memoryAccessLogRepository.js';
import { createMemoryAlertRepository } from './repositories/memoryAlertRepository.js';
import { createMemoryBiometricRepository } from './repositories/memoryBiometricRepository.js';
import { createMemoryHomeRepository } from './repositories/memoryHomeRepository.js';
import { createMemoryMemberRepository } from './repositories/memoryMemberRepository.js';
import { createMemoryScoreRepository } from './repositories/memoryScoreRepository.js';
import { createMemorySeriesRepository } from './repositories/memorySeriesRepository.js';
import { createMemorySessionRepository } from './repositories/memorySessionRepository.js';

export function createMemoryRepositories(database) {
  const repositories = {
    accessLog: createMemoryAccessLogRepository(database),
    alerts: createMemoryAlertRepository(database),
    biometrics: createMemoryBiometricRepository(database),
    home: createMemoryHomeRepository(database),
    members: createMemoryMemberRepository(database),
    scores: createMemoryScoreRepository(database),
    series: createMemorySeriesRepository(database),
    sessions: createMemorySessionRepository(database),
  };
  return {
    ...repositories,
    checkConnection: async () => {},
    // There is no rollback or isolation: tests of those run on PostgreSQL.
    runInTransaction: (callback) => callback(repositories),
  };
}
