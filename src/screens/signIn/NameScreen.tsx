import { MeChanges } from '@chatpace/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { Button, Field, Txt } from '../../components/common';
import { EntryPage } from '../../components/signIn/EntryPage';
import { LegalLinks } from '../../components/signIn/LegalLinks';
import { useAccount } from '../../hooks/contexts';

export const NameForm = MeChanges.pick({ displayName: true }).required();

export function NameScreen() {
  const { outbox } = useAccount();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(NameForm), defaultValues: { displayName: '' } });
  const save = () => void handleSubmit((changes) => outbox.add({ kind: 'profile.update', changes }))();

  return (
    <EntryPage lead={t('signIn.askName')}>
      <Field
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <Button height="large" title={t('common.continue')} onPress={save} />
      <Txt kind="note" tone="quiet" centred>
        {t('signIn.consent')}
      </Txt>
      <LegalLinks />
    </EntryPage>
  );
}
