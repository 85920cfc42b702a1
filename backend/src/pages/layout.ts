import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Settings } from '../core/settings';
import { Html, html, structuredData } from './html';
import { STYLE } from './style';

export const PROMISE = 'Group chat and a run board for your running or riding crew.';

export interface Page {
  title: string;
  body: Html;
  description?: string;
  /** Its own address. A page without one is kept out of search engines. */
  path?: string;
  status?: number;
  data?: object;
  /** Code of ours, with no user's text in it. */
  script?: string;
}

const allow = (inline: string) => `'sha256-${hash('sha256', inline, 'base64')}'`;
const POLICY = `default-src 'none'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'; style-src ${allow(STYLE)}`;

export function sendPage(reply: FastifyReply, { PUBLIC_URL }: Settings, page: Page) {
  const { title, body, description = PROMISE, path, status = 200, data, script } = page;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Chatpace</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="Chatpace" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:image" content="${PUBLIC_URL}/preview.png" />
        <meta name="twitter:card" content="summary_large_image" />
        ${
          path
            ? html`<link rel="canonical" href="${PUBLIC_URL + path}" /><meta
                  property="og:url"
                  content="${PUBLIC_URL + path}"
                />`
            : html`<meta name="robots" content="noindex" />`
        }
        <link rel="icon" href="/icon.svg" />
        ${new Html(`<style>${STYLE}</style>`)} ${data && structuredData(data)}
      </head>
      <body>
        <header>
          <a href="/"><img src="/icon.svg" alt="" width="32" height="32" />Chatpace</a>
        </header>
        <main>${body}</main>
        <footer>
          <a href="/privacy">Privacy</a> <a href="/terms">Terms</a> <a href="/delete-account">Delete account</a>
        </footer>
        ${script && new Html(`<script>${script}</script>`)}
      </body>
    </html>`;

  return reply
    .code(status)
    .headers({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': script ? `${POLICY}; script-src ${allow(script)}` : POLICY,
      // Going private takes effect at once, and an invite's address must not travel on to a store.
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    })
    .send(document.markup);
}

export const notice = (status: number, title: string, text: string): Page => ({
  status,
  title,
  body: html`<h1>${title}</h1>
    <p class="lead">${text}</p>`,
});
