const FORMAT_VERSION = 1;

export function wrap(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null for nothing stored, or for a format that this release does not know. */
export function unwrap<Value>(text: string | null): Value | null {
  if (text === null) return null;
  const envelope = JSON.parse(text) as { version?: number; value?: Value } | null;
  return envelope?.version === FORMAT_VERSION ? (envelope.value ?? null) : null;
}
