import { invitePath } from '@chatpace/contract';
import { t } from 'i18next';
import { useCrew, useDevice } from '../../hooks/contexts';

/** Null for anyone but the owner. */
export function useInviteLink() {
  const { name, inviteCode } = useCrew();
  const { serverUrl, share } = useDevice();
  if (!inviteCode) return null;
  const link = serverUrl + invitePath({ inviteCode });
  return { link, code: inviteCode, share: () => void share(t('crews.invite.text', { name, link })) };
}
