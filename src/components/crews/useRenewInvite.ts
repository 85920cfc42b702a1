import { api } from '@chatpace/contract';
import { t } from 'i18next';
import { useAccount, useCrew } from '../../hooks/contexts';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { applyCrew } from '../../stores/serverEvents';
import { toast } from '../common';

export function useRenewInvite() {
  const account = useAccount();
  const { id } = useCrew();
  return useOnlineAction(async () => {
    applyCrew(account, await account.call(api.renewInvite, { params: { id } }));
    toast(t('crews.invite.renewed'));
  }, toast);
}
