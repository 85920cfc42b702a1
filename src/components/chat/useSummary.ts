import { type Message, spellMentions } from '@chatpace/contract';
import { t } from 'i18next';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';
import { useActivityOf } from './useActivityOf';

/** A message in a line of plain text, for quotes and lists. `signed` puts its sender first. */
export function useSummary() {
  const identify = useIdentify();
  const activityOf = useActivityOf();
  const { userId } = useAccount();
  const { blocked } = useBlocked();

  function textOf(message: Message) {
    const { kind, body, deletedAt, senderId } = message;
    if (deletedAt) return t('chat.deleted');
    if (blocked.some(({ id }) => id === senderId)) return t('chat.blocked');
    if (kind === 'runCard') return t(`chat.kinds.${activityOf(message)}`);
    return kind === 'text' ? spellMentions(body, (id) => identify(id).name) : t(`chat.kinds.${kind}`, '');
  }

  return (message: Message, signed = false) =>
    signed
      ? `${message.senderId === userId ? t('common.you') : identify(message.senderId).name}: ${textOf(message)}`
      : textOf(message);
}
