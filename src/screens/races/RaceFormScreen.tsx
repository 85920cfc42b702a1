import { PROBLEMS, RaceKind } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  Button,
  ErrorText,
  Fact,
  Field,
  Labelled,
  PickerField,
  Segments,
  showMenu,
  Stack,
} from '../../components/common';
import { RaceArt } from '../../components/races/art/RaceArt';
import { SharingField } from '../../components/races/SharingField';
import { statusChoices } from '../../components/races/statusChoices';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useDevice, useMe } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { useRace } from '../../hooks/useRaces';
import { partIn } from '../../stores/writes/races';
import { distanceText, readDistance } from '../../utils/distance';
import { changedFields } from '../../utils/lists';
import { raceFormSchema } from './raceForm';

export function RaceFormScreen({ route: { params } }: ScreenProps<'RaceForm'>) {
  const { WhenPicker } = useDevice();
  const { outbox, memory, newId, userId } = useAccount();
  const { units, timeZone } = useMe();
  const today = useToday(timeZone);
  // The id decides the card's looks, so the preview needs it from the start.
  const [raceId] = useState(params.raceId ?? newId);
  const [original] = useState(useRace(params.raceId).race);
  const own = original && partIn(original, userId);
  const source = original ?? params.draft;

  const { control, submit, leave, fault } = useGuardedForm(
    raceFormSchema(units, source?.distanceKm),
    {
      name: source?.name ?? '',
      kind: source?.kind ?? 'road',
      date: source?.date ?? '',
      location: source?.location ?? '',
      distanceKm: distanceText(source?.distanceKm, units),
      sourceUrl: source?.sourceUrl ?? '',
      details: source?.details ?? '',
      crewIds: original?.crewIds ?? (params.crewId ? [params.crewId] : []),
      status: original ? (own?.status ?? null) : 'running',
    },
    { startsUnsaved: Boolean(params.draft) },
  );
  const [name, kind, date, location, distance, status] = useWatch({
    control,
    name: ['name', 'kind', 'date', 'location', 'distanceKm', 'status'],
  });
  const preview = {
    id: raceId,
    name,
    kind,
    location,
    date: date || null,
    distanceKm: readDistance(distance, units) || null,
  };
  const earnsStamp = status === 'finished' && date !== '' && date <= today;

  const save = submit(({ status, ...fields }) => {
    void outbox.add(
      original
        ? { kind: 'race.update', raceId, changes: changedFields(original, fields) }
        : { kind: 'race.create', raceId, race: { ...fields, status: status ?? 'running' } },
    );
    if (original && status && status !== own?.status)
      void outbox.add({ kind: 'race.status', raceId, change: { status } });
    // A race that is added as finished has its stamp land too.
    if (!original) memory.setState((kept) => ({ unstampedRaceIds: [...kept.unstampedRaceIds, raceId] }));
    leave();
  });

  return (
    <FormScreen
      title={t(original ? 'races.edit' : 'races.add')}
      error={fault}
      submit={{ title: t('races.form.save'), onPress: save }}
    >
      {params.unreadable && <ErrorText text={PROBLEMS.unreadable_race[1]} />}
      {params.draft && <Fact icon="sparkles" tone="accentText" text={t('races.form.checkDraft')} />}
      <RaceArt
        race={preview}
        units={units}
        stamp={earnsStamp ? { finishSeconds: own?.finishSeconds ?? null, landing: false } : null}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label={t('races.form.kind')}
            value={kind}
            onChange={field.onChange}
            segments={RaceKind.options.map((value) => ({ value, title: t(`races.kinds.${value}`) }))}
          />
        )}
      />
      <Field control={control} name="name" label={t('races.form.name')} autoCapitalize="words" />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <Labelled label={t('races.form.date')} error={fieldState.error?.message}>
            <Stack row>
              {date ? (
                <WhenPicker
                  part="day"
                  label={t('races.form.date')}
                  value={{ day: date, time: '12:00' }}
                  onChange={({ day }) => field.onChange(day)}
                />
              ) : (
                <Button
                  look="grey"
                  icon="calendar-outline"
                  title={t('races.form.setDate')}
                  onPress={() => field.onChange(today)}
                />
              )}
            </Stack>
          </Labelled>
        )}
      />
      <Field control={control} name="location" optional label={t('races.form.location')} autoCapitalize="words" />
      <Field control={control} name="distanceKm" optional label={t('common.distance', { units })} inputMode="decimal" />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <PickerField
            label={t('races.yourStatus')}
            icon="ribbon-outline"
            value={t(status ? `races.statuses.${status}` : 'races.form.noStatus')}
            onPress={() => showMenu(t('races.yourStatus'), statusChoices(status, field.onChange))}
          />
        )}
      />
      <Controller
        control={control}
        name="crewIds"
        render={({ field }) => <SharingField value={field.value} onChange={field.onChange} />}
      />
      <Field
        control={control}
        name="sourceUrl"
        optional
        label={t('races.form.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field control={control} name="details" optional multiline label={t('runs.details')} />
    </FormScreen>
  );
}
