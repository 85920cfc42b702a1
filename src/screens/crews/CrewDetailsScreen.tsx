import { CrewChanges, zoneLabel } from '@chatpace/contract';
import { t } from 'i18next';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Field, PickerField, Txt } from '../../components/common';
import { showZonePicker } from '../../components/people/ZonePicker';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { useAccount, useCrew } from '../../hooks/contexts';
import { changeCrew } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';

// The server checks the zone, which this phone may know only by another name.
const DetailsForm = CrewChanges.pick({ name: true, description: true }).required().extend({ timeZone: z.string() });

export function CrewDetailsScreen() {
  const account = useAccount();
  const { id, name, description, timeZone } = useCrew();
  const { control, submit, leave } = useGuardedForm(DetailsForm, { name, description: description ?? '', timeZone });
  const save = useOnlineAction((changes: CrewChanges) => changeCrew(account, id, changes).then(() => leave()));

  return (
    <FormScreen
      title={t('crews.details')}
      error={save.error}
      submit={{ title: t('common.save'), busy: save.busy, onPress: submit(save.run) }}
    >
      <Field control={control} name="name" label={t('crews.name')} autoCapitalize="words" />
      <Field
        control={control}
        name="description"
        optional
        multiline
        label={t('crews.description')}
        placeholder={t('crews.descriptionHint')}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => (
          <PickerField
            label={t('common.timeZone')}
            icon="globe-outline"
            value={zoneLabel(field.value)}
            onPress={() => showZonePicker({ current: field.value, onPick: field.onChange })}
          />
        )}
      />
      <Txt kind="note" tone="quiet">
        {t('crews.zoneNote')}
      </Txt>
    </FormScreen>
  );
}
