import type { Spot } from '@chatpace/contract';
import { t } from 'i18next';
import { size, space } from '../../theme';
import { Button, Fact, Stack } from '../common';
import { openDirections } from '../spots/openDirections';

export function SpotLine({ spot, lines }: { spot: Spot | null; lines?: number }) {
  return (
    <Stack row gap="md" style={{ minHeight: size.touch }}>
      <Stack fill style={{ paddingVertical: space.xs }}>
        <Fact icon="location-outline" lines={lines} text={spot?.name ?? t('runs.noSpot')} />
      </Stack>
      {spot && (
        <Button
          look="bare"
          height="small"
          icon="navigate"
          title={t('spots.directions')}
          onPress={() => openDirections(spot)}
        />
      )}
    </Stack>
  );
}
