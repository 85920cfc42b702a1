import { crewPagePath, invitePath, zoneLabel } from '@chatpace/contract';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import type { Settings } from '../core/settings';
import { whenIn } from '../core/zones';
import type { PublicCrew } from '../services/crews/publicCrews';
import { html } from './html';
import { notice, type Page } from './layout';

/** A private crew's address answers with this too, so that nobody can tell the two apart. */
export const noCrewPage = notice(404, 'No crew here', 'Check the address, or ask the crew for an invite link.');

const dateTile = (day: TZDate) =>
  html`<span class="date" aria-hidden="true">${format(day, 'EEE')} <b>${day.getDate()}</b></span>`;

export function crewPage(
  { PUBLIC_URL }: Settings,
  { name, description, slug, timeZone, memberCount, runs }: PublicCrew,
): Page {
  const members = memberCount === 1 ? '1 member' : `${memberCount} members`;
  const path = crewPagePath(slug);
  const cards = runs.map(
    (run) =>
      html`<li>
        ${dateTile(new TZDate(run.startsAt, timeZone))} <strong>${run.title}</strong>
        <time class="quiet" datetime="${run.startsAt.toISOString()}">${whenIn(run.startsAt, timeZone)}</time>
      </li>`,
  );

  return {
    title: name,
    description: description || `${name} is a crew on Chatpace, with ${members}. See the next runs and join in.`,
    path,
    data: {
      '@context': 'https://schema.org',
      '@type': 'SportsOrganization',
      name,
      description: description || undefined,
      url: PUBLIC_URL + path,
      event: runs.map((run) => ({ '@type': 'SportsEvent', name: run.title, startDate: run.startsAt })),
    },
    body: html`<p class="label">Public crew · ${members}</p>
      <h1>${name}</h1>
      ${description && html`<p class="lead typed">${description}</p>`}
      <a class="button" href="${invitePath({ slug })}" rel="nofollow">Join</a>
      <h2 class="label">Upcoming runs</h2>
      ${
        runs.length > 0
          ? html`<ul class="cards runs">
                ${cards}
              </ul>
              <p class="quiet">Time zone: ${zoneLabel(timeZone)}. Join to see where to meet.</p>`
          : html`<p class="quiet">Nothing is on the board just now. Join to hear of the next one.</p>`
      }`,
  };
}
