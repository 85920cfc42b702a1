import { Activity } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Card, Field, Segments, SwitchRow } from '../../components/common';
import { ReachField } from '../../components/runs/ReachField';
import { SpotField } from '../../components/runs/SpotField';
import { WhenField } from '../../components/runs/WhenField';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew, useMe } from '../../hooks/contexts';
import { useBoard, useRun } from '../../hooks/runs';
import { useToday } from '../../hooks/useNow';
import { useSpots } from '../../hooks/useSpots';
import { changedFields } from '../../utils/lists';
import { runFormSchema, runFormValues } from './runForm';

export function RunFormScreen({ navigation, route }: ScreenProps<'RunForm'>) {
  const { crewId, editId, copyId, refused } = route.params;
  const { outbox, memory, newId } = useAccount();
  const { timeZone } = useCrew();
  const { units } = useMe();
  const saved = useSpots().spots;
  const isSaved = (id?: string | null) => saved.some((spot) => spot.id === id);
  // As it was when the form opened, so that only what this user changes is sent.
  const [original] = useState(useRun(editId ?? copyId).run);
  const spots = original?.spot && !isSaved(original.spotId) ? [...saved, original.spot] : saved;
  const lastSpotId = [memory.getState().lastSpotIds[crewId], ...useBoard().runs.map((run) => run.spotId)].find(isSaved);

  const setting = { timeZone, units, source: original ?? refused, editing: Boolean(editId) };
  const usual = { today: useToday(timeZone), spotId: lastSpotId ?? null, copying: Boolean(copyId) };
  const { control, submit, leave, fault } = useGuardedForm(runFormSchema(setting), runFormValues(setting, usual));
  const activity = useWatch({ control, name: 'activity' });

  const save = submit(({ weekly, reach, ...fields }) => {
    const spot = spots.find(({ id }) => id === fields.spotId) ?? null;
    if (editId && original) {
      void outbox.add({
        kind: 'run.update',
        crewId,
        runId: editId,
        changes: { ...changedFields(original, fields), reach, detailsBefore: original.details },
        spot,
      });
      return leave();
    }
    void outbox.add({ kind: 'run.create', crewId, runId: refused?.id ?? newId(), run: { ...fields, weekly }, spot });
    memory.setState((kept) => ({ lastSpotIds: { ...kept.lastSpotIds, [crewId]: fields.spotId } }));
    leave(() => navigation.popTo('Crew', { crewId, screen: 'Board' }));
  });

  return (
    <FormScreen
      title={t(editId ? `runs.edit.${activity}` : `runs.form.new.${activity}`)}
      error={fault}
      submit={{ title: t(editId ? 'common.save' : `runs.form.post.${activity}`), onPress: save }}
    >
      <Controller
        control={control}
        name="activity"
        render={({ field }) => (
          <Segments
            label={t('runs.form.activity')}
            value={field.value}
            onChange={field.onChange}
            segments={Activity.options.map((value) => ({ value, title: t(`runs.activities.${value}`) }))}
          />
        )}
      />
      <Field
        control={control}
        name="title"
        label={t('runs.form.title')}
        placeholder={t(`runs.form.titleHint.${activity}`)}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field, fieldState }) => (
          <WhenField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="spotId"
        render={({ field }) => <SpotField spots={spots} value={field.value} onChange={field.onChange} />}
      />
      <Field control={control} name="distanceKm" optional label={t('common.distance', { units })} inputMode="decimal" />
      <Field
        control={control}
        name="paceNote"
        optional
        label={t('runs.form.pace')}
        placeholder={t('runs.form.paceHint')}
      />
      <Field
        control={control}
        name="details"
        optional
        multiline
        label={t('runs.details')}
        placeholder={t('runs.form.detailsHint')}
      />
      {!editId && (
        <Card rows>
          <Controller
            control={control}
            name="weekly"
            render={({ field }) => (
              <SwitchRow
                title={t('runs.form.weekly')}
                note={t('runs.form.weeklyNote')}
                on={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
      {!!editId && !!original?.seriesId && (
        <Controller
          control={control}
          name="reach"
          render={({ field }) => <ReachField value={field.value} onChange={field.onChange} />}
        />
      )}
    </FormScreen>
  );
}
