import { PNG } from 'pngjs';
import { openSignedIn, type App } from './app.ts';
import type { Server } from './server.ts';

const SKIN = [0xcd, 0x91, 0x63];

export const finger = (app: App) => app.page.getByTestId('tutorial-finger');

export async function openTutorial(
  server: Server,
  options: Parameters<typeof openSignedIn>[1] = {},
) {
  const app = await openSignedIn(server, { tutorialDone: false, ...options });
  await finger(app).waitFor();
  return app;
}

/** Restarts the show on a clock that only the caller moves. Returns the function that moves it. */
export async function takeClock(app: App): Promise<(ms: number) => Promise<void>> {
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 1000);
  await app.restart();
  while (!(await finger(app).isVisible())) await app.page.clock.runFor(16);
  return (ms) => app.page.clock.runFor(ms);
}

/** Where the hand's skin is really painted. Hit-testing cannot tell, as the hand takes no touch. */
export async function paintedHand(app: App): Promise<{ pixels: number; x: number; y: number }> {
  const { data, width } = PNG.sync.read(await app.page.screenshot());
  const sum = { pixels: 0, x: 0, y: 0 };
  for (let pixel = 0; pixel < data.length / 4; pixel += 1) {
    if (SKIN.some((level, channel) => Math.abs(data[pixel * 4 + channel]! - level) > 4)) continue;
    sum.pixels += 1;
    sum.x += pixel % width;
    sum.y += Math.floor(pixel / width);
  }
  return { pixels: sum.pixels, x: sum.x / sum.pixels, y: sum.y / sum.pixels };
}

export function opacityOf(app: App, testId: string): Promise<number> {
  return app.page
    .getByTestId(testId)
    .evaluate((element) => Number(getComputedStyle(element).opacity));
}
