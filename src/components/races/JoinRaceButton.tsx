import type { Race } from '@chatpace/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { t } from 'i18next';
import { useAccount } from '../../hooks/contexts';
import { partIn } from '../../stores/writes/races';
import { Button, type ButtonProps, showMenu } from '../common';
import { statusChoices } from './statusChoices';

/** One tap joins. After that it shows the user's status, and lets them change it. */
export function JoinRaceButton({ race, height }: { race: Race } & Pick<ButtonProps, 'height'>) {
  const { outbox, userId } = useAccount();
  const own = partIn(race, userId)?.status;
  const raceId = race.id;

  function join() {
    void outbox.add({ kind: 'race.join', raceId });
    void impactAsync(ImpactFeedbackStyle.Light);
  }
  if (!own) return <Button height={height} title={t('runs.join')} onPress={join} />;

  const status = t(`races.statuses.${own}`);
  const choose = () =>
    showMenu(t('races.yourStatus'), [
      ...statusChoices(own, (status) => outbox.add({ kind: 'race.status', raceId, change: { status } })),
      { title: t('races.leave'), tone: 'error', onPress: () => outbox.add({ kind: 'race.leave', raceId }) },
    ]);
  return (
    <Button
      look="grey"
      height={height}
      menu
      title={status}
      label={`${t('races.yourStatus')}: ${status}`}
      onPress={choose}
    />
  );
}
