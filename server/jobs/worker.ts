import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import type { QueueName } from './job-queues';

/** Finds delayed jobs, and jobs whose notification was lost. */
const POLL_INTERVAL_MS = 1000;

interface WorkerOptions<Data> {
  queue: QueueName;
  concurrency: number;
  /** May call `releaseSlot` to let the next job start before this one has finished. */
  handleJob(data: Data, releaseSlot: () => void): Promise<void>;
}

export interface Worker {
  queue: QueueName;
  wake(): void;
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

/**
 * Uses pg-boss's `fetch` rather than `work`, which sleeps between jobs, retains completed ones, and
 * leaves an unhandled rejection if the database is unavailable when a job ends.
 */
export function startWorker<Data>(
  { boss, logger }: Context,
  { queue, concurrency, handleJob }: WorkerOptions<Data>,
): Worker {
  const runningTasks = new Set<Promise<void>>();
  let freeSlotCount = concurrency;
  let mayHaveJobs = false;
  let isStopped = false;

  async function runJob(job: PgBoss.Job<Data>, releaseSlot: () => void): Promise<void> {
    try {
      await handleJob(job.data, releaseSlot);
    } catch (error) {
      await boss.fail(queue, job.id);
      throw error;
    }
    await boss.deleteJob(queue, job.id);
  }

  async function runNextJob(): Promise<void> {
    let holdsSlot = true;
    freeSlotCount -= 1;
    const releaseSlot = (): void => {
      if (!holdsSlot) return;
      holdsSlot = false;
      freeSlotCount += 1;
      fillSlot();
    };
    try {
      const [job] = await boss.fetch<Data>(queue);
      if (job === undefined) return;
      wake();
      await runJob(job, releaseSlot);
    } catch (error) {
      logger.error({ err: error, queue }, 'Job failed');
    } finally {
      releaseSlot();
    }
  }

  function fillSlot(): void {
    if (isStopped || !mayHaveJobs || freeSlotCount === 0) return;
    mayHaveJobs = false;
    const task = runNextJob().finally(() => runningTasks.delete(task));
    runningTasks.add(task);
  }

  function wake(): void {
    mayHaveJobs = true;
    fillSlot();
  }

  const pollTimer = setInterval(wake, POLL_INTERVAL_MS);
  wake();

  return {
    queue,
    wake,
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      await Promise.all(runningTasks);
    },
  };
}
