import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { decodeBuffer } from 'encoding-sniffer';
import { InputError } from '../ingestion/reading/input-error.ts';

export const ROBOT_NAME = 'TolotraBot';
const USER_AGENT = `${ROBOT_NAME}/1.0 (gathers job offers and links back to them)`;
const MB = 1024 * 1024;

export interface Limits {
  bytes: number;
  /** For the whole reply, so that a site cannot hold the run by trickling. */
  seconds: number;
}

export const PAGE_LIMITS: Limits = { bytes: 5 * MB, seconds: 30 };
/** The sitemap protocol allows 50 MB. */
export const LIST_LIMITS: Limits = { bytes: 50 * MB, seconds: 60 };
export const EXPORT_LIMITS: Limits = { bytes: 500 * MB, seconds: 900 };

export class StatusError extends InputError {
  constructor(
    url: URL,
    readonly status: number,
  ) {
    super(`${url.href} answered with status ${status}`);
  }
}

/** One reply, whose redirect is not followed and whose body is read within limits. */
export class Download {
  private constructor(
    readonly url: URL,
    private readonly response: Response,
    private readonly limits: Limits,
  ) {}

  static async start(url: URL, limits: Limits): Promise<Download> {
    try {
      const response = await fetch(url, {
        headers: { 'user-agent': USER_AGENT },
        redirect: 'manual',
        signal: AbortSignal.timeout(limits.seconds * 1000),
      });
      return new Download(url, response, limits);
    } catch (error) {
      throw describeFailure(error, url, limits);
    }
  }

  /** Null when this reply is the document. Throws when it is neither that nor a redirect. */
  async redirection(): Promise<URL | null> {
    const { ok, status, headers, body } = this.response;
    if (ok) return null;
    await body?.cancel();
    const location = status < 400 ? headers.get('location') : null;
    const target = location === null ? null : URL.parse(location, this.url.href);
    if (target) return target;
    throw new StatusError(this.url, status);
  }

  async *chunks(): AsyncGenerator<Uint8Array> {
    let bytes = 0;
    try {
      for await (const chunk of (this.response.body ?? []) as AsyncIterable<Uint8Array>) {
        bytes += chunk.length;
        if (bytes > this.limits.bytes)
          throw new RangeError(`it is over ${this.limits.bytes / MB} MB`);
        yield chunk;
      }
    } catch (error) {
      throw describeFailure(error, this.url, this.limits);
    }
  }

  async text(): Promise<string> {
    const charset = /charset="?([\w-]+)/i.exec(
      this.response.headers.get('content-type') ?? '',
    )?.[1];
    return decodeBuffer(this.unzip(await buffer(this.chunks())), {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    });
  }

  /** Sitemaps are often published as .gz files. */
  private unzip(bytes: Buffer): Buffer {
    if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
    try {
      return gunzipSync(bytes, { maxOutputLength: this.limits.bytes });
    } catch (error) {
      throw describeFailure(error, this.url, this.limits);
    }
  }
}

function describeFailure(error: unknown, url: URL, limits: Limits): InputError {
  const { name, message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  const reason =
    name === 'TimeoutError'
      ? `it took over ${limits.seconds} s`
      : cause?.message || cause?.code || message;
  return new InputError(`${url.href} could not be read: ${reason}`);
}
