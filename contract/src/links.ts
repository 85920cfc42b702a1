import type { Invite } from './crews';

export const APP_SCHEME = 'chatpace';
export const DEFAULT_APP_ID = 'app.chatpace';

/** Without 0, O, 1, I and L, which are misread when a code is typed. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 10;

export const crewPagePath = (slug: string) => `/c/${slug}`;
export const runPath = (runId: string) => `/r/${runId}`;
export const invitePath = (invite: Invite) =>
  'slug' in invite ? `${crewPagePath(invite.slug)}/join` : `/i/${invite.inviteCode}`;

const CODE = `[${INVITE_ALPHABET}]{${INVITE_LENGTH}}`;
const BARE_CODE = new RegExp(`^${CODE}$`, 'i');
const CODE_AMONG_WORDS = new RegExp(`\\b${CODE}\\b`);

/** The invite in a link, in text around a link, or in a bare code typed in any case. */
export function readInvite(text: string): Invite | null {
  const linked = /\/i\/([a-z0-9]+)/i.exec(text)?.[1];
  if (linked) return { inviteCode: linked.toUpperCase() };
  const slug = /\/c\/([a-z0-9-]{3,})/i.exec(text)?.[1];
  if (slug) return { slug: slug.toLowerCase() };
  const typed = (BARE_CODE.exec(text.normalize('NFKC').replace(/\W/g, '')) ?? CODE_AMONG_WORDS.exec(text))?.[0];
  return typed ? { inviteCode: typed.toUpperCase() } : null;
}

export const readRunLink = (text: string) => /\/r\/([0-9a-f-]{36})/i.exec(text)?.[1]?.toLowerCase() ?? null;
