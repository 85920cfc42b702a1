import { t } from 'i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/contexts';
import { useLive } from '../../hooks/useLive';
import { countUnsent } from '../../stores/writes';
import { Button, Fact, Stack } from '../common';
import { Strip } from './Strip';

export function ConnectionNotice() {
  const { tryAgain, outbox } = useAccount();
  const offline = useLive((live) => live.connection === 'offline');
  const slow = useLive((live) => live.slow);
  const count = useStore(outbox.store, ({ entries }) => (offline ? countUnsent(entries) : 0));
  if (!slow && !offline) return null;

  return (
    <Strip>
      <Stack row gap="md">
        <Stack fill>
          <Fact
            icon={slow ? 'hourglass-outline' : 'cloud-offline-outline'}
            tone="text"
            text={slow ? t('common.slow') : t('common.offline', { count })}
          />
        </Stack>
        {slow && <Button look="bare" height="small" title={t('common.retry')} onPress={tryAgain} />}
      </Stack>
    </Strip>
  );
}
