/**
 * Returns `commit(userId, work)`, which resolves once `work(trx)` is on disk. Work that arrives in one turn of the
 * event loop shares a transaction, so a busy server waits for the disk once for many requests.
 */
export function groupCommitter(db) {
  let waiting = [];

  async function commitAll(jobs) {
    try {
      const results = await db.transaction().execute(async (trx) => {
        const done = [];
        for (const { work } of jobs) done.push(await work(trx));
        return done;
      });
      jobs.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (jobs.length === 1) return jobs[0].reject(error);
      // One request's failure must not be its neighbours'.
      for (const job of jobs) await commitAll([job]);
    }
  }

  function flush() {
    // Every process locks accounts in the same order, so two groups cannot wait for each other.
    commitAll(waiting.sort((a, b) => Number(a.userId > b.userId) - Number(a.userId < b.userId)));
    waiting = [];
  }

  return (userId, work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ userId, work, resolve, reject }) === 1) setImmediate(flush);
    });
}
