import { CodeRequest, readInvite } from '@chatpace/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { Button, ErrorText, Fact, Field, toast } from '../../components/common';
import { EntryPage } from '../../components/signIn/EntryPage';
import type { ScreenProps } from '../../config/routes';
import { useGate } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { requestCode, choices } = useGate();
  const invited = useStore(choices, ({ invite }) => invite !== null);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(CodeRequest), defaultValues: { email: '' } });

  const request = useOnlineAction(async (email: string) => {
    await requestCode(email);
    navigation.navigate('Code', { email });
  });
  const send = () => void handleSubmit(({ email }) => request.run(email))();

  const paste = useOnlineAction(async () => {
    const invite = readInvite(await getStringAsync());
    if (invite) void choices.setState({ invite });
    else toast(t('signIn.nothingToPaste'));
  }, toast);

  return (
    <EntryPage lead={t('signIn.promise')}>
      {invited && <Fact icon="mail-open-outline" tone="accentText" text={t('signIn.invited')} />}
      <Field
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={send}
      />
      <ErrorText text={request.error} />
      <Button height="large" title={t('signIn.sendCode')} busy={request.busy} onPress={send} />
      {!invited && <Button look="bare" icon="clipboard-outline" title={t('crews.join.paste')} onPress={paste.run} />}
    </EntryPage>
  );
}
