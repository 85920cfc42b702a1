import type { Settings } from '../core/settings';
import { html } from './html';
import { type Page, PROMISE } from './layout';
import { type Phone, storeButtons } from './stores';

const FEATURES = [
  [
    'The next run is always on top',
    'See who’s in and who’s considering, and answer with one tap, even with no signal.',
  ],
  [
    'A chat that knows about runs',
    'Runs and races arrive as cards that anyone can join. Photos, GIFs and mentions too.',
  ],
  [
    'Races worth keeping',
    'Trail races are postcards, road races are bibs and 5Ks are ticket stubs. Finish one and it’s stamped.',
  ],
  ['Public or private, and no ads', 'Give your crew a page that anyone can find, or keep it to those you invite.'],
];

export const frontPage = (settings: Settings, phone: Phone): Page => ({
  title: 'Who’s in?',
  path: '/',
  body: html`<h1>Who’s in?</h1>
    <p class="lead">${PROMISE}</p>
    ${storeButtons(settings, phone)}
    <h2 class="label">Why crews use it</h2>
    <ul class="cards">
      ${FEATURES.map(([title, text]) => html`<li><strong>${title}</strong> <span class="quiet">${text}</span></li>`)}
    </ul>`,
});
