import type { Place, Spot } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import {
  Button,
  Card,
  confirm,
  Fact,
  Icon,
  ListRow,
  RoundButton,
  Scroll,
  showMenu,
  Stack,
  Unloaded,
} from '../../components/common';
import { CrewTabScreen } from '../../components/crews/CrewTabScreen';
import { openDirections, placeLabel } from '../../components/spots/openDirections';
import { SpotMap } from '../../components/spots/SpotMap';
import { useAccount, useCrew } from '../../hooks/contexts';
import { useSpots } from '../../hooks/useSpots';

export function SpotsScreen() {
  const navigation = useNavigation();
  const { outbox, newId, userId } = useAccount();
  const { id: crewId, ownerId } = useCrew();
  const { spots, query } = useSpots();
  const add = (place?: Place) => navigation.navigate('SpotForm', { crewId, spotId: newId(), place });

  function showActions(spot?: Spot) {
    if (!spot) return;
    const mayChange = userId === spot.createdBy || userId === ownerId;
    const question = {
      title: t('spots.removeTitle', { name: spot.name }),
      body: t('spots.removeBody'),
      yes: t('common.remove'),
      danger: true,
    };
    const remove = () => outbox.add({ kind: 'spot.remove', crewId, spotId: spot.id });
    showMenu(spot.name, [
      {
        icon: 'navigate-outline',
        title: t('spots.directions'),
        note: placeLabel(spot),
        onPress: () => openDirections(spot),
      },
      mayChange && {
        icon: 'create-outline',
        title: t('spots.edit'),
        onPress: () => navigation.navigate('SpotForm', { crewId, spotId: spot.id }),
      },
      mayChange && {
        icon: 'trash-outline',
        tone: 'error',
        title: t('spots.remove'),
        onPress: () => confirm(question, remove),
      },
    ]);
  }

  return (
    <CrewTabScreen title={t('common.tabs.Spots')}>
      {query.isPending ? (
        <Unloaded shape="cards" failure={query.failureReason} />
      ) : (
        <Scroll>
          <Stack gap="md">
            <SpotMap
              label={t('spots.tapToAdd')}
              pins={spots}
              onPressPlace={add}
              onPressPin={(id) => showActions(spots.find((spot) => spot.id === id))}
            />
            <Fact icon="location-outline" text={t(spots.length > 0 ? 'spots.tapToAdd' : 'spots.empty')} />
          </Stack>
          {spots.length > 0 && (
            <Card rows>
              {spots.map((spot) => (
                <ListRow
                  key={spot.id}
                  title={spot.name}
                  note={spot.note || placeLabel(spot)}
                  onPress={() => showActions(spot)}
                  trail={spot.waiting && <Icon name="time-outline" tone="quiet" label={t('common.waiting')} />}
                  action={
                    <RoundButton
                      icon="navigate-outline"
                      label={t('spots.directionsTo', { name: spot.name })}
                      onPress={() => openDirections(spot)}
                    />
                  }
                />
              ))}
            </Card>
          )}
          <Button icon="add" title={t('spots.add')} onPress={add} />
        </Scroll>
      )}
    </CrewTabScreen>
  );
}
