import { createOrderedRunner } from '@/lib/storage/in-order';
import { onReconnect } from './connection';
import { isPassing, toProblem } from './problem';

const RETRY_AFTER_REFUSAL_MS = 30_000;

/**
 * Background work that nobody waits for. The function returned runs the task, and sees to it that
 * a failure which may pass is tried again. The task looks up what is left to do each time.
 */
export function createErrand(task: () => Promise<void>): () => Promise<void> {
  const inOrder = createOrderedRunner();
  let cancelRetry: (() => void) | undefined;

  function planRetry(error: unknown): void {
    const problem = toProblem(error);
    if (problem.kind === 'offline') {
      cancelRetry = onReconnect(() => void run());
    } else if (isPassing(problem)) {
      const timer = setTimeout(() => void run(), RETRY_AFTER_REFUSAL_MS);
      cancelRetry = () => clearTimeout(timer);
    } else {
      console.warn(`The server refused a background request: ${problem.code}`);
    }
  }

  function run(): Promise<void> {
    return inOrder(() => {
      cancelRetry?.();
      return task().catch(planRetry);
    });
  }
  return run;
}
