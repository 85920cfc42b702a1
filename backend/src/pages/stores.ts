import type { Settings } from '../core/settings';
import { html } from './html';

export type Phone = 'ios' | 'android' | null;

export function phoneOf(userAgent = ''): Phone {
  if (/iPhone|iPad|iPod/.test(userAgent)) return 'ios';
  return /Android/.test(userAgent) ? 'android' : null;
}

/** The visitor's own store, or both. A `link` travels on: as Play's install referrer, and through an iPhone's clipboard. */
export function storeButtons({ APP_ID, APP_STORE_URL, PLAY_STORE_URL }: Settings, phone: Phone, link?: string) {
  const play = new URL(PLAY_STORE_URL ?? `https://play.google.com/store/apps/details?id=${APP_ID}`);
  if (link) play.searchParams.set('referrer', link);
  const apple = APP_STORE_URL
    ? html`<a class="button" id="app-store" href="${APP_STORE_URL}" data-link="${link}">Get it on the App Store</a>`
    : html`<p class="quiet">Chatpace is not on the App Store yet.</p>`;
  const google = html`<a class="button" id="play-store" href="${play.href}">Get it on Google Play</a>`;
  return html`${phone !== 'android' && apple} ${phone !== 'ios' && google}`;
}
