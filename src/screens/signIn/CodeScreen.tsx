import { CODE_DIGITS, codeDigits } from '@chatpace/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Input, Labelled, Stack, toast } from '../../components/common';
import { EntryPage } from '../../components/signIn/EntryPage';
import type { ScreenProps } from '../../config/routes';
import { useGate } from '../../hooks/contexts';
import { deviceUnits, deviceZone } from '../../hooks/region';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { space, typeScale } from '../../theme';

const WHOLE_CODE = new RegExp(`\\d{${CODE_DIGITS}}`);

export function CodeScreen({
  navigation,
  route: {
    params: { email },
  },
}: ScreenProps<'Code'>) {
  const { signIn, requestCode } = useGate();
  const [code, setCode] = useState('');
  const verify = useOnlineAction((code: string) =>
    signIn({ email, code, timeZone: deviceZone() ?? 'UTC', units: deviceUnits() }),
  );
  const resend = useOnlineAction(async () => {
    await requestCode(email);
    setCode('');
    toast(t('signIn.resent'));
  }, toast);

  /** A paste may be the whole email. A full code goes by itself. */
  function take(text: string) {
    const digits = WHOLE_CODE.exec(text)?.[0] ?? codeDigits(text).slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) verify.run(digits);
  }

  return (
    <EntryPage lead={t('signIn.codeSent', { email })}>
      <Labelled label={t('signIn.code')} error={verify.error}>
        <Input
          autoFocus
          label={t('signIn.code')}
          value={code}
          onChangeText={take}
          invalid={Boolean(verify.error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.code}
        />
      </Labelled>
      <Button
        height="large"
        title={t('signIn.verify')}
        busy={verify.busy}
        disabled={code.length < CODE_DIGITS}
        onPress={() => verify.run(code)}
      />
      <Stack row wrap spread>
        <Button look="bare" title={t('signIn.otherEmail')} onPress={() => navigation.goBack()} />
        <Button look="bare" title={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
      </Stack>
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typeScale.display.fontSize, fontWeight: '800', letterSpacing: space.sm, textAlign: 'center' },
});
