import { useQueries } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { useCrews } from '../../hooks/crews';
import { compareNames, hasWordStarting } from '../../utils/fold';
import { closingSheet, Input, showSheet, Stack, Txt } from '../common';
import { PeopleRows } from './PeopleRows';

interface Props {
  onPick: (userId: string) => unknown;
  /** Without one, it offers the members of all the user's crews. */
  crewId?: string;
}

function PersonPicker({ onPick, crewId }: Props) {
  const { queries, userId } = useAccount();
  const identify = useIdentify();
  const [typed, setTyped] = useState('');
  const crews = useCrews().data?.filter(({ id }) => !crewId || id === crewId) ?? [];
  const members = useQueries({ queries: crews.map(({ id }) => queries.members(id)) }).flatMap(({ data }) => data ?? []);
  const ids = [...new Set(members.map((member) => member.userId))]
    .filter((id) => id !== userId && hasWordStarting(identify(id).name, typed.trim()))
    .sort((a, b) => compareNames(identify(a).name, identify(b).name));

  return (
    <Stack gap="sm">
      <Input
        label={t('people.search')}
        placeholder={t('people.search')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <PeopleRows rows={ids.map((id) => ({ userId: id, onPress: closingSheet(() => onPick(id)) }))} />
      {ids.length === 0 && <Txt tone="quiet">{t('people.nobodyFound')}</Txt>}
    </Stack>
  );
}

export const showPersonPicker = (title: string, onPick: Props['onPick'], crewId?: string) =>
  showSheet(title, <PersonPicker onPick={onPick} crewId={crewId} />, { tall: true });
