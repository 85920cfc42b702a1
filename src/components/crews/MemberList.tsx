import type { Membership } from '@chatpace/contract';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useCrew, useIdentify } from '../../hooks/contexts';
import { useMembers } from '../../hooks/crews';
import { useLive } from '../../hooks/useLive';
import { dotted } from '../../utils/dotted';
import { compareNames } from '../../utils/fold';
import { List, Unloaded } from '../common';
import { OnlineDot } from '../people/OnlineDot';
import { PersonRow } from '../people/PersonRow';

interface Props {
  top?: ReactElement | null;
  actionFor?: (member: Membership) => ReactElement | false;
}

/** The owner first, then by name. */
export function MemberList({ top, actionFor }: Props) {
  const identify = useIdentify();
  const query = useMembers(useCrew().id);
  const online = useLive((live) => live.online);
  if (!query.data) return <Unloaded shape="rows" failure={query.failureReason} />;

  const rank = ({ role }: Membership) => (role === 'owner' ? 0 : 1);
  const members = [...query.data].sort(
    (a, b) => rank(a) - rank(b) || compareNames(identify(a.userId).name, identify(b.userId).name),
  );
  return (
    <List
      query={query}
      data={members}
      keyExtractor={(member) => member.userId}
      ListHeaderComponent={top}
      renderItem={({ item }) => {
        const here = online.includes(item.userId);
        return (
          <PersonRow
            userId={item.userId}
            note={dotted(item.role === 'owner' && t('crews.owner'), here && t('common.online'))}
            trail={here && <OnlineDot />}
            action={actionFor?.(item)}
          />
        );
      }}
    />
  );
}
