import { registerBiometricRoutes } from './biometrics/biometricRoutes.js';
import { registerHealthCheckRoutes } from './healthCheck/healthCheckRoutes.js';
import { registerHomeRoutes } from './home/homeRoutes.js';
import { registerProfileRoutes } from './members/profileRoutes.js';
import { registerScoreRoutes } from './scores/scoreRoutes.js';
import { registerSeriesRoutes } from './series/seriesRoutes.js';
import { registerSessionRoutes } from './sessions/sessionRoutes.js';

/** dependencies is { repositories, mailer, noticeSender, clock }. */
export function registerRoutes(server, dependencies) {
  registerBiometricRoutes(server, dependencies);
  registerHealthCheckRoutes(server, dependencies);
  registerHomeRoutes(server, dependencies);
  registerProfileRoutes(server, dependencies);
  registerScoreRoutes(server, dependencies);
  registerSeriesRoutes(server, dependencies);
  registerSessionRoutes(server, dependencies);
}
