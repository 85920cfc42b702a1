import { t } from 'i18next';
import { Button, Card, confirm, copyText, RoundButton, showSheet, Stack, Txt } from '../common';
import { QrCode } from './QrCode';
import { useInviteLink } from './useInviteLink';
import { useRenewInvite } from './useRenewInvite';

export function InviteCard() {
  const invite = useInviteLink();
  const renew = useRenewInvite();
  if (!invite) return null;

  const showCode = () =>
    showSheet(
      t('crews.invite.scan'),
      <Stack centred gap="md">
        <QrCode text={invite.link} label={t('crews.invite.qr')} />
        <Txt tone="quiet">{t('crews.invite.orType')}</Txt>
        <Txt kind="display" selectable>
          {invite.code}
        </Txt>
      </Stack>,
    );
  const askToRenew = () =>
    confirm(
      { title: t('crews.invite.renewTitle'), body: t('crews.invite.renewBody'), yes: t('crews.invite.renew') },
      renew.run,
    );

  return (
    <Card>
      <Txt kind="note" tone="quiet" selectable>
        {invite.link}
      </Txt>
      <Stack row gap="sm">
        <Stack fill>
          <Button icon="share-outline" title={t('common.share')} onPress={invite.share} />
        </Stack>
        <Button look="grey" title={t('common.copy')} onPress={() => copyText(invite.link)} />
        <RoundButton icon="qr-code-outline" label={t('crews.invite.qr')} onPress={showCode} />
      </Stack>
      <Button look="bare" height="small" title={t('crews.invite.renew')} busy={renew.busy} onPress={askToRenew} />
    </Card>
  );
}
