import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useIdentify } from '../../hooks/contexts';
import { space, themed } from '../../theme';
import { Txt } from '../common';
import { useChatPlace } from './chatContext';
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

  return (
    <View style={[styles.quote, onOrange && styles.onOrange]}>
      <Txt kind="tag" tone={onOrange ? 'ink' : 'text'} numberOfLines={1}>
        {quoted ? identify(quoted.senderId).name : t('chat.earlierMessage')}
      </Txt>
      <Txt kind="note" tone={onOrange ? 'ink' : 'quiet'} numberOfLines={1}>
        {quoted ? summarise(quoted) : t(fetched.failureReason ? 'chat.notAvailable' : 'common.loading')}
      </Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  quote: { paddingLeft: space.sm, borderLeftWidth: space.hair, borderColor: palette.accent },
  onOrange: { borderColor: palette.ink },
}));
