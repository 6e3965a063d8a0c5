import { expect, onTestFinished } from 'vitest';
import { sharedChromium } from './chromium.ts';
import { axeViolations, saveScreenshot } from './inspect.ts';
import { controlNetwork } from './network.ts';
import { storageStateOf } from './saved-state.ts';
import type { Server } from './server.ts';
import { touchScreen } from './touch.ts';
import { createUser, type User, type UserOptions } from './users.ts';

export const USUAL_PHONE = { width: 360, height: 740 };
export const SMALL_PHONE = { width: 320, height: 568 };
const FONT_PX = 16;
const ACTION_LIMIT_MS = 20_000;

export interface PhoneOptions {
  size?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  locale?: string;
  reducedMotion?: boolean;
  /** 2 is 200% text. */
  textScale?: number;
  /** Values already in the phone's storage, by key. */
  saved?: Record<string, unknown>;
}

export interface SignedInOptions extends PhoneOptions, UserOptions {
  /** Runs before the app opens. */
  prepare?: (user: User) => Promise<void>;
}

export type App = Awaited<ReturnType<typeof openApp>>;
export type SignedInApp = Awaited<ReturnType<typeof openSignedIn>>;

/** Opens the app on a fresh phone, until the test ends. An uncaught error fails the test. */
export async function openApp(server: Server, options: PhoneOptions = {}) {
  const { size = USUAL_PHONE, colorScheme, locale = 'en-GB', textScale = 1, saved = {} } = options;
  const browser = await sharedChromium();
  const context = await browser.newContext({
    viewport: size,
    isMobile: true,
    hasTouch: true,
    colorScheme,
    locale,
    reducedMotion: options.reducedMotion ? 'reduce' : 'no-preference',
    storageState: storageStateOf(server.url, saved),
  });
  context.setDefaultTimeout(ACTION_LIMIT_MS);
  const pageErrors: string[] = [];
  context.on('weberror', (failure) => pageErrors.push(String(failure.error().stack)));
  onTestFinished(async () => {
    await context.close();
    expect(pageErrors).toEqual([]);
  });

  const network = await controlNetwork(context, server.url);
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: FONT_PX * textScale } });
  await page.goto(server.url);

  return {
    page,
    cdp,
    ...network,
    ...touchScreen(cdp),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    radio: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }),
    checkbox: (name: string | RegExp) => page.getByRole('checkbox', { name, exact: true }),
    /** Waits until this text is on the screen. */
    sees: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Kills the app and opens it again. Only what it stored is kept. */
    restart: async () => void (await page.reload()),
    /** The stored value, or null. */
    readSaved: (key: string) =>
      page.evaluate(
        (name) => JSON.parse(window.localStorage[name] ?? '{}').value ?? null,
        `tolotra.${key}`,
      ),
    axeViolations: () => axeViolations(page),
    screenshot: (name: string) => saveScreenshot(page, name),
  };
}

/** By default the user has the default profile, reads English and has seen the tutorial. */
export async function openSignedIn(server: Server, options: SignedInOptions = {}) {
  const user = await createUser(server, options);
  await options.prepare?.(user);
  const app = await openApp(server, { ...options, saved: { ...user.saved, ...options.saved } });
  return { ...app, user };
}
