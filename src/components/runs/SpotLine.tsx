import type { Spot } from '@chatpace/contract';
import { t } from 'i18next';
import { size } from '../../theme';
import { Button, Fact, Stack } from '../common';
import { openDirections } from '../spots/openDirections';

export function SpotLine({ spot }: { spot: Spot | null }) {
  return (
    <Stack row gap="md" style={{ minHeight: size.touch }}>
      <Stack fill>
        <Fact icon="location-outline" text={spot?.name ?? t('runs.noSpot')} />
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
