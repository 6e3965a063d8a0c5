/** A wait, kept as its start and length so that it runs on while the app sleeps. */
export interface Wait {
  fromMs: number;
  seconds: number;
}

export function startWait(seconds: number): Wait {
  return { fromMs: Date.now(), seconds };
}

/** If the clock was set back, the wait is taken to be over: the server still enforces it. */
export function secondsLeft(wait: Wait | undefined): number {
  if (!wait) return 0;
  const elapsedSeconds = (Date.now() - wait.fromMs) / 1000;
  return elapsedSeconds < 0 ? 0 : Math.max(0, Math.ceil(wait.seconds - elapsedSeconds));
}
