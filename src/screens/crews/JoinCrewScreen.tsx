import { type Invite, readInvite } from '@chatpace/contract';
import { getStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { z } from 'zod';
import { Button, Field, toast, Txt } from '../../components/common';
import { FormScreen } from '../../components/shell/FormScreen';
import { useGuardedForm } from '../../components/shell/useGuardedForm';
import { crewStack, type ScreenProps } from '../../config/routes';
import { useAccount } from '../../hooks/contexts';
import { acceptInvite } from '../../hooks/crews';
import { useOnlineAction } from '../../hooks/useOnlineAction';

const JoinForm = z.object({
  invite: z.string().transform((text, check) => {
    const invite = readInvite(text);
    if (!invite) check.addIssue(t('crews.join.notInvite'));
    return invite ?? z.NEVER;
  }),
});

export function JoinCrewScreen({ navigation }: ScreenProps<'JoinCrew'>) {
  const account = useAccount();
  const { form, control, submit, leave } = useGuardedForm(JoinForm, { invite: '' });
  const joining = useOnlineAction(async ({ invite }: { invite: Invite }) => {
    const { id } = await acceptInvite(account, invite);
    leave(() => navigation.reset(crewStack(id)));
  });
  const join = submit(joining.run);
  const paste = useOnlineAction(async () => {
    form.setValue('invite', await getStringAsync());
    join();
  }, toast);

  return (
    <FormScreen
      title={t('crews.join.title')}
      error={joining.error}
      submit={{ title: t('crews.join.action'), busy: joining.busy, onPress: join }}
    >
      <Txt tone="quiet">{t('crews.join.note')}</Txt>
      <Field
        control={control}
        name="invite"
        label={t('crews.join.field')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={join}
      />
      <Button look="outlined" icon="clipboard-outline" title={t('crews.join.paste')} onPress={paste.run} />
    </FormScreen>
  );
}
