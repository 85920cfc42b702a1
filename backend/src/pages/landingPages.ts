import { APP_SCHEME, type Invite, invitePath, runPath } from '@chatpace/contract';
import type { Settings } from '../core/settings';
import { html } from './html';
import { notice, type Page } from './layout';
import { type Phone, storeButtons } from './stores';

// A phone that has the app opens these addresses in it. The pages are for the rest, and for in-app browsers.

/** Safari lets a page copy only on a tap, so an iPhone is not sent on by itself. */
const COPY_ON_THE_WAY = `
document.getElementById('app-store')?.addEventListener('click', function () {
  navigator.clipboard?.writeText(this.dataset.link);
});`;

const GO_TO_PLAY = `
const timer = setTimeout(() => location.assign(document.getElementById('play-store').href), 2500);
addEventListener('pointerdown', () => clearTimeout(timer));
if (performance.getEntriesByType('navigation')[0]?.type === 'back_forward') clearTimeout(timer);`;

const NEXT_STEP = {
  ios: 'The button copies your invite. After installing, open Chatpace and tap Paste invite.',
  android: 'Taking you to Google Play. After installing, sign in and you’re in the crew.',
  other: 'Open this link on your phone, or install Chatpace and paste the link under Join by link.',
};

const openInApp = (path: string) =>
  html`<a class="button grey" href="${APP_SCHEME}:/${path}">I have the app: open it</a>`;

export const deadInvitePage = notice(404, 'This link has ended', 'Ask the crew for a new one.');

export function invitePage(settings: Settings, phone: Phone, crewName: string, invite: Invite): Page {
  const path = invitePath(invite);
  return {
    title: `Join ${crewName}`,
    script: phone === 'android' ? GO_TO_PLAY : COPY_ON_THE_WAY,
    body: html`<p class="label">You’re invited</p>
      <h1>Join ${crewName}</h1>
      <p class="lead">${NEXT_STEP[phone ?? 'other']}</p>
      ${storeButtons(settings, phone, settings.PUBLIC_URL + path)} ${openInApp(path)}
      ${'inviteCode' in invite && html`<p class="quiet">Or type this code in the app: <code>${invite.inviteCode}</code></p>`}`,
  };
}

/** The same for every id, since only members may know anything of a run. */
export const runPage = (settings: Settings, phone: Phone, runId: string): Page => ({
  title: 'A run with your crew',
  body: html`<h1>A run with your crew</h1>
    <p class="lead">Members open it in Chatpace. Not in the crew yet? Ask for an invite link.</p>
    ${openInApp(runPath(encodeURIComponent(runId)))} ${storeButtons(settings, phone)}`,
});
