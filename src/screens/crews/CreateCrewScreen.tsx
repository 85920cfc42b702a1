import { api, NewCrew } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { confirm, Field, Section, Txt } from '../../components/common';
import { PagePreview } from '../../components/crews/PagePreview';
import { VisibilityChoice } from '../../components/crews/VisibilityChoice';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { crewStack, type ScreenProps } from '../../config/routes';
import { useAccount, useMe } from '../../hooks/contexts';
import { changeCrew } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { applyCrew } from '../../stores/serverEvents';
import { changedFields } from '../../utils/lists';

const CrewForm = NewCrew.pick({ name: true, description: true, visibility: true }).required();

export function CreateCrewScreen({ navigation }: ScreenProps<'CreateCrew'>) {
  const account = useAccount();
  const { timeZone } = useMe();
  // One id for every try. If the answer to one was lost, the next finds that crew and gives it the form's choices.
  const [id] = useState(account.newId);
  const { control, submit, leave } = useGuardedForm(CrewForm, { name: '', description: '', visibility: 'private' });
  const [name, description, visibility] = useWatch({ control, name: ['name', 'description', 'visibility'] });

  const create = useOnlineAction(async (fields: NewCrew) => {
    const crew = await account.call(api.createCrew, { body: { ...fields, id, timeZone } });
    const changedSince = changedFields(crew, fields);
    if (Object.keys(changedSince).length > 0) await changeCrew(account, id, changedSince);
    else applyCrew(account, crew);
    leave(() => navigation.reset(crewStack(id)));
  });

  function confirmIfPublic(fields: NewCrew) {
    if (fields.visibility === 'private') return create.run(fields);
    confirm(
      { title: t('crews.goPublic.title'), body: t('crews.goPublic.createBody'), yes: t('crews.goPublic.yes') },
      () => create.run(fields),
    );
  }

  return (
    <FormScreen
      title={t('crews.new')}
      error={create.error}
      submit={{ title: t('crews.create'), busy: create.busy, onPress: submit(confirmIfPublic) }}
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
