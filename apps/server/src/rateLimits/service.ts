// Fixed-window rate limits, counted in PostgreSQL so that all instances share them.
import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { rateLimitCounters } from './tables';

export const DEFAULT_RATE_LIMITS = {
  authPerAddress: { maxRequests: 60, windowSeconds: 60 },
  loginsPerEmail: { maxRequests: 10, windowSeconds: 5 * 60 },
  resetsPerEmail: { maxRequests: 5, windowSeconds: 60 * 60 },
  deletionsPerAccount: { maxRequests: 10, windowSeconds: 5 * 60 },
  writesPerAccount: { maxRequests: 120, windowSeconds: 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
type RateLimitName = keyof RateLimits;

export interface RateLimiter {
  /** Counts one request, and throws a 429 when `key` is over the limit. */
  countRequest(name: RateLimitName, key: string): Promise<void>;
  resetCount(name: RateLimitName, key: string): Promise<void>;
}

/** One IPv6 subscriber holds a whole /64, so its addresses share a key. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4'
    ? parsed.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

// Keeps emails and addresses out of the table, and every key within the column's length.
function hashKey(key: string): string {
  return hash('sha256', key);
}

export function createRateLimiter(database: Database, limits: RateLimits): RateLimiter {
  const counters: Partial<Record<RateLimitName, RateLimiterPostgres>> = {};

  function getCounter(name: RateLimitName): RateLimiterPostgres {
    counters[name] ??= new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      keyPrefix: name,
      points: limits[name].maxRequests,
      duration: limits[name].windowSeconds,
    });
    return counters[name];
  }

  return {
    async countRequest(name, key) {
      try {
        await getCounter(name).consume(hashKey(key));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new HttpError(429, 'Too many attempts. Try again later.', {
            'Retry-After': Math.ceil(rejection.msBeforeNext / 1000),
          });
        }
        throw rejection;
      }
    },
    async resetCount(name, key) {
      await getCounter(name).delete(hashKey(key));
    },
  };
}
