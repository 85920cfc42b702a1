import { t } from 'i18next';
import { Field } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { useAccount, useMe } from '../../hooks/contexts';
import { NameForm } from '../signIn/NameScreen';

export function EditNameScreen() {
  const { outbox } = useAccount();
  const { control, submit, leave } = useGuardedForm(NameForm, { displayName: useMe().displayName ?? '' });
  const save = submit((changes) => {
    void outbox.add({ kind: 'profile.update', changes });
    leave();
  });

  return (
    <FormScreen title={t('profile.name')} submit={{ title: t('common.save'), onPress: save }}>
      <Field
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormScreen>
  );
}
