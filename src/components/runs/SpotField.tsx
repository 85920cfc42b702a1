import type { Spot } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useAccount, useCrew } from '../../hooks/contexts';
import { type MenuItem, PickerField, showMenu } from '../common';

interface Props {
  spots: Spot[];
  value: string | null;
  onChange: (spotId: string | null) => void;
}

/** Picks a spot. A new one is made on a screen above the form, and is chosen on the way back. */
export function SpotField({ spots, value, onChange }: Props) {
  const navigation = useNavigation();
  const { newId } = useAccount();
  const crewId = useCrew().id;
  const awaitedId = useRef<string>(null);

  useEffect(() => {
    if (!spots.some((spot) => spot.id === awaitedId.current)) return;
    onChange(awaitedId.current);
    awaitedId.current = null;
  }, [spots, onChange]);

  function add() {
    awaitedId.current = newId();
    navigation.navigate('SpotForm', { crewId, spotId: awaitedId.current });
  }

  const option = (id: string | null, title: string): MenuItem => ({
    title,
    choice: { role: 'radio', on: id === value },
    onPress: () => onChange(id),
  });
  const choose = () =>
    showMenu(t('runs.form.spot'), [
      { icon: 'add', tone: 'accentText', title: t('spots.add'), onPress: add },
      ...spots.map((spot) => option(spot.id, spot.name)),
      option(null, t('runs.noSpot')),
    ]);

  return (
    <PickerField
      label={t('runs.form.spot')}
      icon="location-outline"
      value={spots.find((spot) => spot.id === value)?.name ?? t('runs.noSpot')}
      onPress={choose}
    />
  );
}
