import { t } from 'i18next';
import { useAccount } from '../../hooks/contexts';
import type { Entry } from '../../stores/writes';
import { Button, ErrorText, Stack } from '../common';

export function RefusedMessage({ entry }: { entry: Entry }) {
  const { outbox } = useAccount();
  return (
    <>
      <ErrorText text={t('chat.notSent', { reason: entry.refusal })} />
      <Stack row gap="lg">
        <Button look="bare" height="small" title={t('common.retry')} onPress={() => outbox.retry(entry.entryId)} />
        <Button look="bare" height="small" title={t('common.discard')} onPress={() => void outbox.discard(entry)} />
      </Stack>
    </>
  );
}
