import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, showSheet } from '../common';
import { PersonRow, type PersonRowProps } from './PersonRow';

const AT_A_TIME = 30;

export function PeopleRows({ rows }: { rows: PersonRowProps[] }) {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <View>
      {rows.slice(0, shown).map((row, at) => (
        <PersonRow key={at} {...row} />
      ))}
      {rows.length > shown && (
        <Button look="bare" title={t('common.showMore')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </View>
  );
}

export const showPeople = (title: string, rows: PersonRowProps[]) => showSheet(title, <PeopleRows rows={rows} />);
