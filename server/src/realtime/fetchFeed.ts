import { SECOND_MS } from '@noriba/contract';
import { FeedFault } from './feedFault';

const MEGABYTE = 1024 * 1024;
const FEED_LIMITS = { megabytes: 50, seconds: 10 };

export async function fetchFeed(
  url: string,
  headers: Record<string, string> = {},
  limits = FEED_LIMITS,
): Promise<Buffer> {
  const download = new AbortController();
  const timer = setTimeout(
    () => download.abort(new FeedFault(`The feed took longer than ${limits.seconds} seconds.`)),
    limits.seconds * SECOND_MS,
  );
  try {
    const response = await fetch(url, { headers, signal: download.signal });
    if (!response.ok) throw new FeedFault(`The feed's host answered with HTTP ${response.status}.`);
    return await readBody(response, limits.megabytes);
  } catch (error) {
    throw error instanceof FeedFault ? error : connectionFault(error);
  } finally {
    clearTimeout(timer);
    // Lets go of the connection if the body was left unread.
    download.abort();
  }
}

async function readBody(response: Response, megabytes: number): Promise<Buffer> {
  function checkSize(bytes: number): void {
    if (bytes > megabytes * MEGABYTE) throw new FeedFault(`The feed is larger than ${megabytes} MB.`);
  }

  checkSize(Number(response.headers.get('content-length')));
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    checkSize(size);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
}

/** Takes only the error's code, because its message may quote the URL with its key. */
function connectionFault(error: unknown): FeedFault {
  const code = (error as { cause?: { code?: unknown } }).cause?.code;
  return new FeedFault(`The feed could not be downloaded${typeof code === 'string' ? ` (${code})` : ''}.`);
}
