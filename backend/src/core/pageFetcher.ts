import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const MOST_BYTES = 2 * 1024 * 1024;

/** Resolves to a web page's HTML, and rejects when it can't be had. */
export type PageFetcher = (url: string) => Promise<string>;

/** Fetches from public addresses only. The agents check each connection after its DNS lookup, so redirects too. */
export function publicPageFetcher({ alsoAllow = [] as string[], timeoutMs = 10_000 } = {}): PageFetcher {
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList: alsoAllow }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList: alsoAllow }),
    // Behind a proxy, the agents would check the proxy's address in place of the page's.
    proxy: false,
    maxRedirects: 5,
    maxContentLength: MOST_BYTES,
    responseType: 'text',
    headers: { Accept: 'text/html, text/plain;q=0.5', 'User-Agent': 'Mozilla/5.0 (compatible; Chatpace)' },
  });

  return async (url) => {
    if (!/^https?:\/\//i.test(url)) throw new Error('Not a web address');
    const { data, headers } = await client.get<string>(url, { signal: AbortSignal.timeout(timeoutMs) });
    const type = headers['content-type'];
    if (typeof type === 'string' && !/html|^text\/plain/i.test(type)) throw new Error('Not a web page');
    return data;
  };
}
