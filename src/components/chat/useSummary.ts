import { type Message, spellMentions } from '@chatpace/contract';
import { t } from 'i18next';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';

/** A message in a line of plain text, for quotes and lists. `signed` puts its sender first. */
export function useSummary() {
  const identify = useIdentify();
  const { userId } = useAccount();
  const { blocked } = useBlocked();

  function textOf({ kind, body, deletedAt, senderId }: Message) {
    if (deletedAt) return t('chat.deleted');
    if (blocked.some(({ id }) => id === senderId)) return t('chat.blocked');
    return kind === 'text' ? spellMentions(body, (id) => identify(id).name) : t(`chat.kinds.${kind}`, '');
  }

  return (message: Message, signed = false) =>
    signed
      ? `${message.senderId === userId ? t('common.you') : identify(message.senderId).name}: ${textOf(message)}`
      : textOf(message);
}
