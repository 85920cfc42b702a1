import type { Place } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { useDevice } from '../../hooks/contexts';
import { useDebounced } from '../../hooks/useDebounced';
import { useMyPlace } from '../../hooks/useMyPlace';
import { readMapsLink } from '../../utils/mapsLink';
import { Button, ErrorText, Fact, Input, Labelled, Stack, Txt } from '../common';
import { placeLabel } from './openDirections';
import { SpotMap } from './SpotMap';

interface Props {
  value: Place | null;
  around?: Place;
  onChange: (place: Place) => void;
  error?: string;
}

/** A place, from a tap on the map, the phone's location or a pasted link. */
export function PlaceField({ value, around, onChange, error }: Props) {
  const { openSettings } = useDevice();
  const { find, search, denied } = useMyPlace(onChange);
  const [link, setLink] = useState('');
  const settledLink = useDebounced(link).trim();

  function takeLink(text: string) {
    setLink(text);
    const place = readMapsLink(text);
    if (place) onChange(place);
  }

  return (
    <Stack gap="md">
      <SpotMap
        label={t('spots.tapToPlace')}
        around={around}
        pins={value ? [{ ...value, id: 'chosen', name: t('spots.pin') }] : []}
        onPressPlace={onChange}
      />
      {error ? (
        <ErrorText text={error} />
      ) : (
        <Fact icon="location-outline" text={value ? placeLabel(value) : t('spots.tapToPlace')} />
      )}

      <Button
        look="grey"
        icon="locate"
        title={t('spots.useMyLocation')}
        disabled={denied}
        busy={search === 'busy'}
        onPress={find}
      />
      {search === 'failed' && <ErrorText text={t('spots.notLocated')} />}
      {denied && (
        <Stack row spread gap="md">
          <Txt kind="note" tone="quiet">
            {t('spots.locationDenied')}
          </Txt>
          <Button look="bare" height="small" title={t('common.openSettings')} onPress={() => void openSettings()} />
        </Stack>
      )}

      <Labelled
        label={t('spots.link')}
        error={settledLink && !readMapsLink(settledLink) ? t('spots.linkHasNoLocation') : undefined}
      >
        <Input
          label={t('spots.link')}
          placeholder={t('spots.linkHint')}
          value={link}
          onChangeText={takeLink}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Labelled>
    </Stack>
  );
}
