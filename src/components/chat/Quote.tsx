import type { Message } from '@chatpace/contract';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { pageBack } from '../../hooks/useUnread';
import { explain } from '../../services/failure';
import { space, themed } from '../../theme';
import { Tap, toast, Txt } from '../common';
import { JumpContext, useChatPlace } from './chatContext';
import { useSummary } from './useSummary';

/** A reply holds only an id, so its quote shows the message as it is now, and only to those who may see it. */
export function Quote({ messageId, onOrange }: { messageId: string; onOrange?: boolean }) {
  const styles = useStyles();
  const { conversationId } = useChatPlace();
  const { timelines, queries } = useAccount();
  const identify = useIdentify();
  const summarise = useSummary();
  const held = useStore(timelines.store, (all) => all[conversationId]?.messages.find(({ id }) => id === messageId));
  const fetched = useQuery({ ...queries.message(messageId), enabled: !held });
  const quoted = held ?? fetched.data;
  const jump = useContext(JumpContext);

  const goThere = ({ seq }: Message) =>
    pageBack(timelines, conversationId, seq - 1).then(
      (reached) => (reached ? jump?.(messageId) : toast(t('chat.tooFarBack'))),
      (failure) => toast(explain(failure)),
    );

  return (
    <Tap
      disabled={!quoted || !jump}
      onPress={() => quoted && void goThere(quoted)}
      style={[styles.quote, onOrange && styles.onOrange]}
    >
      <Txt kind="tag" tone={onOrange ? 'ink' : 'text'} numberOfLines={1}>
        {quoted ? identify(quoted.senderId).name : t('chat.earlierMessage')}
      </Txt>
      <Txt kind="note" tone={onOrange ? 'ink' : 'quiet'} numberOfLines={1}>
        {quoted ? summarise(quoted) : t(fetched.failureReason ? 'chat.notAvailable' : 'common.loading')}
      </Txt>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  quote: { paddingLeft: space.sm, borderLeftWidth: space.hair, borderColor: palette.accent },
  onOrange: { borderColor: palette.ink },
}));
