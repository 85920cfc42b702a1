import { type Place, SpotFields } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Field } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { PlaceField } from '../../components/spots/PlaceField';
import type { ScreenProps } from '../../config/routes';
import { useAccount } from '../../hooks/contexts';
import { useSpots } from '../../hooks/useSpots';
import { changedFields } from '../../utils/lists';

const SpotForm = SpotFields.pick({ name: true, note: true }).extend({
  place: z.custom<Place | null>().transform((place, check) => {
    if (!place) check.addIssue(t('spots.needsPlace'));
    return place ?? z.NEVER;
  }),
});

export function SpotFormScreen({ route }: ScreenProps<'SpotForm'>) {
  const { crewId, spotId } = route.params;
  const { outbox } = useAccount();
  const { spots } = useSpots();
  const [original] = useState(spots.find((spot) => spot.id === spotId));
  const { control, submit, leave } = useGuardedForm(SpotForm, {
    name: original?.name ?? '',
    note: original?.note ?? '',
    place: original ?? route.params.place ?? null,
  });

  const save = submit(({ place: { lat, lng }, name, note }) => {
    const spot = { lat, lng, name, note: note || null };
    void outbox.add(
      original
        ? { kind: 'spot.update', crewId, spotId, changes: changedFields(original, spot) }
        : { kind: 'spot.create', crewId, spotId, spot },
    );
    leave();
  });

  return (
    <FormScreen title={t(original ? 'spots.edit' : 'spots.add')} submit={{ title: t('spots.save'), onPress: save }}>
      <Field control={control} name="name" label={t('spots.name')} placeholder={t('spots.nameHint')} />
      <Controller
        control={control}
        name="place"
        render={({ field, fieldState }) => (
          <PlaceField
            value={field.value}
            around={spots[0]}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Field
        control={control}
        name="note"
        optional
        multiline
        label={t('spots.note')}
        placeholder={t('spots.noteHint')}
      />
    </FormScreen>
  );
}
