import { onTestFinished } from 'vitest';

/** Holds every connection of `db` until the returned function is called or the test finishes. */
export async function exhaustPool(db, { size }) {
  const transactions = await Promise.all(
    Array.from({ length: size }, () => db.startTransaction().execute()),
  );
  const releaseConnections = () =>
    Promise.all(
      transactions
        .splice(0)
        .map(transaction => transaction.rollback().execute()),
    );
  onTestFinished(releaseConnections);
  return releaseConnections;
}
