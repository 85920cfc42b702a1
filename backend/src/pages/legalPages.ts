import { type Settings, supportAddress } from '../core/settings';
import { html } from './html';
import type { Page } from './layout';

const PRIVACY = {
  'What we keep': `Your email address, name, avatar, time zone and settings. The crews you’re in, and the runs, RSVPs, spots,
    races, messages, photos and reactions you add. Your mutes, blocks and reports, how far you’ve read in each chat, and
    a notification token for each phone that you allow. Your network address is used to limit abuse.`,
  'Who sees it': `Your crewmates see your name, your avatar, what you post in the crew, and whether you’re online or typing.
    Only you see your email address. A race is seen by the crews you pick. A public crew’s page shows its name,
    description, member count and upcoming run titles and times, and anyone can join it and read what was said since it
    went public. Messages are not end-to-end encrypted: those who run this server can read them. A message that is
    reported is copied to our support.`,
  'Location and photos': `Your location is read only when you tap Use my location, and kept only as the spot you save. Photos
    are stripped of their location and other metadata.`,
  'Other companies': `We show no ads, use no trackers and sell nothing. Our email provider carries your codes and notices.
    Apple or Google carries your notifications. Google draws the map of spots. When you paste a race link, our server
    reads that page.`,
  'Deleting your account': `Delete it at any time, in Profile or on this site. Your profile, memberships, RSVPs, reactions and
    races are removed at once. Your messages stay under “Deleted user”, unless you choose to erase them too. Runs and
    spots you added pass to the crew’s owner, and lines that were added to a run’s details stay there. Backups keep
    deleted data until they are replaced.`,
};

const TERMS = {
  'Using Chatpace': 'You must be at least 16, and sign in with an email address that is yours.',
  'What you post': `It stays yours. You let us store it and show it to those you share it with. Post nothing unlawful,
    hateful, harassing or sexually explicit, and nothing that you have no right to share.`,
  Abuse: `We don’t tolerate abuse. You can block a person, and report a person or a message, in the app. A crew’s owner
    can delete messages and remove members. We may remove content and accounts that break these terms.`,
  'Runs and rides': `Members organise them, and we don’t check them. You take part at your own risk. Check a race’s details
    with its organiser, also when the assistant filled them in.`,
  'The service': `Chatpace comes as it is, with no warranty, as far as the law allows. You can stop and delete your account at
    any time.`,
};

function legalPage(settings: Settings, title: string, path: string, sections: Record<string, string>): Page {
  const support = supportAddress(settings);
  return {
    title,
    path,
    body: html`<h1>${title}</h1>
      ${Object.entries(sections).map(
        ([heading, text]) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}
      <h2>Contact</h2>
      <p>Write to <a href="mailto:${support}">${support}</a>.</p>`,
  };
}

export const privacyPage = (settings: Settings) => legalPage(settings, 'Privacy', '/privacy', PRIVACY);
export const termsPage = (settings: Settings) => legalPage(settings, 'Terms', '/terms', TERMS);
