import { t } from 'i18next';
import { useAccount } from '../../hooks/contexts';
import { useLive } from '../../hooks/useLive';
import { Button, Fact, Stack } from '../common';
import { Strip } from './Strip';

export function ConnectionNotice() {
  const { tryAgain } = useAccount();
  const offline = useLive((live) => live.connection === 'offline');
  const slow = useLive((live) => live.slow);
  if (!slow && !offline) return null;

  return (
    <Strip>
      <Stack row gap="md">
        <Stack fill>
          <Fact
            icon={slow ? 'hourglass-outline' : 'cloud-offline-outline'}
            tone="text"
            text={t(slow ? 'common.slow' : 'common.offline')}
          />
        </Stack>
        {slow && <Button look="bare" height="small" title={t('common.retry')} onPress={tryAgain} />}
      </Stack>
    </Strip>
  );
}
