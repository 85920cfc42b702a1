import { type Race, StatusChange } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { useAccount } from '../../hooks/contexts';
import { partIn } from '../../stores/writes/races';
import { finishTimeLabel, readFinishTime } from '../../utils/finishTime';
import { Button, closeSheet, Input, Labelled, Stack } from '../common';

export function FinishTimeSheet({ race }: { race: Race }) {
  const { outbox, userId } = useAccount();
  const stored = partIn(race, userId)?.finishSeconds;
  const [typed, setTyped] = useState(stored ? finishTimeLabel(stored) : '');
  const [tried, setTried] = useState(false);
  const change = StatusChange.safeParse({
    status: 'finished',
    finishSeconds: readFinishTime(typed, race.distanceKm),
  }).data;

  function save() {
    setTried(true);
    if (!change) return;
    void outbox.add({ kind: 'race.status', raceId: race.id, change });
    closeSheet();
  }

  return (
    <Stack gap="lg">
      <Labelled label={t('races.yourTime')} error={tried && !change ? t('races.notTime') : undefined}>
        <Input
          label={t('races.yourTime')}
          placeholder="3:28:41"
          keyboardType="numbers-and-punctuation"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
      </Labelled>
      <Button
        title={
          change?.finishSeconds
            ? t('races.saveTime', { time: finishTimeLabel(change.finishSeconds) })
            : t('common.save')
        }
        onPress={save}
      />
    </Stack>
  );
}
