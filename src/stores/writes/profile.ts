import { api, type MeChanges, type Mute, type MuteChoice, type NewReport, type Person } from '@chatpace/contract';
import type { Handling } from '../../services/outbox';
import { including, without } from '../../utils/lists';
import type { AccountParts } from '../accountParts';
import { uploadPhoto } from './uploadPhoto';

export type ProfileWrite =
  | { kind: 'profile.update'; changes: MeChanges }
  | { kind: 'profile.mute'; conversationId: string; choice: MuteChoice | null }
  | { kind: 'profile.block'; person: Person; on: boolean }
  | { kind: 'profile.report'; report: NewReport };

export function withMuteWrite(mutes: Mute[], write: ProfileWrite) {
  if (write.kind !== 'profile.mute') return mutes;
  const { conversationId, choice } = write;
  return [
    ...mutes.filter((mute) => mute.conversationId !== conversationId),
    ...(choice ? [{ conversationId, ...choice }] : []),
  ];
}

export function withBlockWrite(blocked: Person[], write: ProfileWrite) {
  if (write.kind !== 'profile.block') return blocked;
  return write.on ? including(blocked, write.person) : without(blocked, write.person.id);
}

export function handleProfile(parts: AccountParts, write: ProfileWrite): Handling<ProfileWrite> {
  const { call, cache, queries } = parts;
  switch (write.kind) {
    case 'profile.update': {
      const { avatarId } = write.changes;
      return {
        lane: 'profile',
        async send() {
          if (avatarId) await uploadPhoto(parts, avatarId);
          const me = await call(api.updateMe, { body: write.changes });
          cache.settle(queries.me, () => me);
        },
        cleanUp: () => avatarId && parts.photoFiles.drop(avatarId),
      };
    }
    case 'profile.mute': {
      const params = { id: write.conversationId };
      return {
        lane: `mute:${params.id}`,
        async send() {
          await (write.choice ? call(api.mute, { params, body: write.choice }) : call(api.unmute, { params }));
          cache.settle(queries.mutes, (mutes) => withMuteWrite(mutes, write));
        },
        replaces: () => true,
      };
    }
    case 'profile.block':
      return {
        lane: `block:${write.person.id}`,
        async send() {
          await call(write.on ? api.block : api.unblock, { params: { id: write.person.id } });
          cache.settle(queries.blocks, (blocked) => withBlockWrite(blocked, write));
          cache.refresh(queries.person(write.person.id).queryKey);
        },
        replaces: () => true,
      };
    case 'profile.report':
      return { lane: 'report', send: () => call(api.report, { body: write.report }) };
  }
}
