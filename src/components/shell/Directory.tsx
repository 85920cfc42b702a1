import type { Me } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { IdentifyContext, type Identity, MeContext, useAccount } from '../../hooks/contexts';
import { useWrites } from '../../hooks/useWrites';

/** Gives every screen the user's own record, and the name and avatar behind any id. */
export function Directory({ children }: { children: ReactNode }) {
  const { queries, user, mediaSource, photoFiles } = useAccount();
  const { data: stored = user } = useQuery(queries.me);
  const { data: people } = useQuery(queries.people);
  const writes = useWrites('profile', (write) => write.kind === 'profile.update');

  const me = useMemo(
    () =>
      writes.reduce<Me & { avatarId?: string | null }>(
        (shown, write) => ('changes' in write && !write.refusal ? { ...shown, ...write.changes } : shown),
        stored,
      ),
    [writes, stored],
  );

  const identify = useMemo(() => {
    const identity = (name: string | null, avatarUrl: string | null): Identity => ({
      name: name || t('common.unnamed'),
      avatar: avatarUrl ? mediaSource(avatarUrl) : null,
      known: true,
    });
    const all = new Map(people?.map((person) => [person.id, identity(person.displayName, person.avatarUrl)]));
    const waitingAvatar = me.avatarId !== undefined && {
      avatar: me.avatarId ? { uri: photoFiles.uriOf(me.avatarId) } : null,
    };
    all.set(me.id, { ...identity(me.displayName, me.avatarUrl), ...waitingAvatar });

    // A newcomer's first message can arrive before their name does, and they must not be called deleted.
    const unknown = (name: string) => ({ name, avatar: null, known: false });
    return (userId: string | null) =>
      all.get(userId ?? '') ?? unknown(t(userId ? 'common.someone' : 'common.deletedUser'));
  }, [people, me, mediaSource, photoFiles]);

  return (
    <MeContext value={me}>
      <IdentifyContext value={identify}>{children}</IdentifyContext>
    </MeContext>
  );
}
