import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { perDatabase } from '../database/connect';

/** Counts that every backend process shares, each forgotten after 15 minutes. */
export const failedAttempts = perDatabase((db) => {
  async function query({ text, values }: { text: string; values: unknown[] }) {
    const { rows, numAffectedRows } = await db.executeQuery(CompiledQuery.raw(text, values));
    return { rows, rowCount: Number(numAffectedRows ?? rows.length) };
  }
  return new RateLimiterPostgres({
    storeClient: { query },
    storeType: 'pool',
    tableName: 'failed_attempts',
    tableCreated: true,
    // The caller compares counts with limits of its own.
    points: 0,
    duration: 15 * 60,
  });
});
