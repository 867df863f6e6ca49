// `source` is the platform's name in the API, and displayName its name on the phone.

export const HEALTH_CONNECT = { source: 'health_connect', displayName: 'Health Connect' };
export const HEALTHKIT = { source: 'healthkit', displayName: 'Apple Health' };

export const HEALTH_PLATFORMS_BY_SOURCE = {
  [HEALTH_CONNECT.source]: HEALTH_CONNECT,
  [HEALTHKIT.source]: HEALTHKIT,
};
