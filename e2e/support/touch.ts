import { setTimeout as sleep } from 'node:timers/promises';
import type { CDPSession, Locator } from 'playwright-core';

const MOVES = 12;
const FRAME_MS = 16;

type Target = Pick<Locator, 'boundingBox'>;

interface Shift {
  dx?: number;
  dy?: number;
  moves?: number;
  /** The pause after each move, which sets the finger's speed. */
  moveMs?: number;
}

/** Real touch events, as the browser's own input. */
export function touchScreen(cdp: CDPSession) {
  /** Puts a finger on the middle of `target`. Its moves are measured from there. */
  async function press(target: Target) {
    const box = await target.boundingBox();
    if (!box) throw new Error('There is nothing visible to touch.');
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    let at = start;
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
    return {
      async moveTo({ dx = 0, dy = 0, moves = MOVES, moveMs = FRAME_MS }: Shift) {
        const step = { x: (start.x + dx - at.x) / moves, y: (start.y + dy - at.y) / moves };
        for (let move = 0; move < moves; move += 1) {
          at = { x: at.x + step.x, y: at.y + step.y };
          await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [at] });
          await sleep(moveMs);
        }
      },
      async release() {
        await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      },
    };
  }

  async function drag(target: Target, shift: Shift): Promise<void> {
    const finger = await press(target);
    await finger.moveTo(shift);
    await finger.release();
  }

  return { press, drag };
}
