import fc from 'fast-check';

import { leanToward, swipeOnRelease } from '@/lib/deck/swipe-rule';

import { LESSON_MS, LESSONS, poseAt } from './timeline';

const FRAME_MS = 16;
const framesOf = (lesson) =>
  Array.from({ length: Math.floor(LESSON_MS / FRAME_MS) }, (_, frame) =>
    poseAt([lesson], frame * FRAME_MS),
  );

test('it shows right, left and tap within ten seconds, then starts again', () => {
  const shown = [0, 1, 2, 3].map((index) => poseAt(LESSONS, (index + 0.5) * LESSON_MS).lesson);
  expect(shown).toEqual(['like', 'pass', 'detail', 'like']);
  expect(LESSONS.length * LESSON_MS).toBeLessThan(10_000);
});

test.each(['like', 'pass'])(
  'in the %s lesson the card follows the fingertip far enough to count',
  (lesson) => {
    const pressed = framesOf(lesson).filter(({ lift }) => lift === 0);
    const grip = pressed[0].handX - pressed[0].cardX;
    for (const { handX, cardX } of pressed) expect(handX - cardX).toBeCloseTo(grip);
    expect(swipeOnRelease(pressed.at(-1).cardX, 0)).toBe(lesson);
  },
);

test('springing back from a like never shows the word for a pass', () => {
  expect(Math.max(...framesOf('like').map(({ cardX }) => leanToward('pass', cardX)))).toBe(0);
});

test('the tap leaves the card still, and opens the glimpse only after the press', () => {
  const frames = framesOf('detail');
  expect(frames.every(({ cardX }) => cardX === 0)).toBe(true);
  expect(frames.findIndex(({ glimpse }) => glimpse > 0)).toBeGreaterThan(
    frames.findIndex(({ lift }) => lift === 0),
  );
  expect(Math.max(...frames.map(({ glimpse }) => glimpse))).toBe(1);
});

test('nothing jumps between two frames, whichever lessons are left', () => {
  const lessons = fc.subarray([...LESSONS], { minLength: 1 });
  const nearBoundary = fc
    .integer({ min: 1, max: 9 })
    .map((count) => count * LESSON_MS - FRAME_MS / 2);
  const instant = fc.oneof(fc.integer({ min: 0, max: 9 * LESSON_MS }), nearBoundary);
  const property = fc.property(lessons, instant, (left, ms) => {
    const [now, next] = [poseAt(left, ms), poseAt(left, ms + FRAME_MS)];
    for (const length of ['handX', 'handY', 'cardX'])
      expect(Math.abs(next[length] - now[length])).toBeLessThan(10);
    expect(Math.abs(next.lift - now.lift)).toBeLessThan(0.3);
  });
  fc.assert(property, { seed: 261, numRuns: 1000 });
});
