import { api } from '@chatpace/contract';
import { t } from 'i18next';
import { Field, Txt } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import type { ScreenProps } from '../../config/routes';
import { useAccount, useCrew } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { applyCrewGone } from '../../stores/serverEvents';

export function DeleteCrewScreen({ navigation }: ScreenProps<'DeleteCrew'>) {
  const account = useAccount();
  const { id, name } = useCrew();
  const { control, submit, leave } = useGuardedForm(api.deleteCrew.query, { name: '' });
  const remove = useOnlineAction(async (query: { name: string }) => {
    await account.call(api.deleteCrew, { params: { id }, query });
    leave(() => navigation.popTo('Home'));
    applyCrewGone(account, id);
  });

  return (
    <FormScreen
      title={t('crews.delete.action')}
      error={remove.error}
      submit={{ title: t('crews.delete.forever'), look: 'danger', busy: remove.busy, onPress: submit(remove.run) }}
    >
      <Txt>{t('crews.delete.body', { name })}</Txt>
      <Field control={control} name="name" label={t('crews.delete.field')} autoCorrect={false} />
    </FormScreen>
  );
}
