import { api, NewCrew } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Field, Section, Txt } from '../../components/common';
import { PagePreview } from '../../components/crews/PagePreview';
import { VisibilityChoice } from '../../components/crews/VisibilityChoice';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { crewStack, type ScreenProps } from '../../config/routes';
import { useAccount, useMe } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { applyCrew } from '../../stores/serverEvents';

const CrewForm = NewCrew.pick({ name: true, description: true, visibility: true }).required();

export function CreateCrewScreen({ navigation }: ScreenProps<'CreateCrew'>) {
  const account = useAccount();
  const { timeZone } = useMe();
  // One id for every try, so that a try whose answer was lost makes no second crew.
  const [id] = useState(account.newId);
  const { control, submit, leave } = useGuardedForm(CrewForm, { name: '', description: '', visibility: 'private' });
  const [name, description, visibility] = useWatch({ control, name: ['name', 'description', 'visibility'] });

  const create = useOnlineAction(async (fields: NewCrew) => {
    applyCrew(account, await account.call(api.createCrew, { body: { ...fields, id, timeZone } }));
    leave(() => navigation.reset(crewStack(id)));
  });

  return (
    <FormScreen
      title={t('crews.new')}
      error={create.error}
      submit={{ title: t('crews.create'), busy: create.busy, onPress: submit(create.run) }}
    >
      <Field
        control={control}
        name="name"
        label={t('crews.name')}
        placeholder={t('crews.nameHint')}
        autoCapitalize="words"
      />
      <Field
        control={control}
        name="description"
        optional
        label={t('crews.description')}
        placeholder={t('crews.descriptionHint')}
      />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => <VisibilityChoice value={visibility} onChange={field.onChange} />}
      />
      {visibility === 'public' && (
        <Section title={t('crews.page.preview')}>
          <PagePreview crew={{ name: name || t('crews.new'), description, memberCount: 1, timeZone }} runs={[]} />
          <Txt kind="note" tone="quiet">
            {t('crews.goPublic.joinNote')}
          </Txt>
        </Section>
      )}
    </FormScreen>
  );
}
