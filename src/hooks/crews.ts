import { api, type CrewChanges, type Invite } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Account } from '../stores/account';
import { applyCrew } from '../stores/serverEvents';
import { useAccount } from './contexts';

export const useCrews = () => useQuery(useAccount().queries.crews);

export const useMembers = (crewId: string) => useQuery(useAccount().queries.members(crewId));

export function useMemberIds(crewId: string) {
  const { data } = useMembers(crewId);
  return useMemo(() => data?.map((member) => member.userId) ?? [], [data]);
}

export async function changeCrew(account: Account, id: string, body: CrewChanges) {
  applyCrew(account, await account.call(api.updateCrew, { params: { id }, body }));
}

export async function acceptInvite(account: Account, body: Invite) {
  const crew = await account.call(api.joinCrew, { body });
  applyCrew(account, crew);
  return crew;
}
