import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { t } from 'i18next';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccount, useMe } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import type { ShownMessage } from '../../stores/writes/chat';
import { size, usePalette } from '../../theme';
import { Button, Stack } from '../common';
import { useChatPlace } from './chatContext';
import { headingsOf } from './chatRows';
import { JumpToLatest } from './JumpToLatest';
import { MessageRow } from './MessageRow';
import { useListEnd } from './useListEnd';

interface Props {
  messages: ShownMessage[];
  firstUnreadId?: string | null;
  hasOlder: boolean;
}

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const idOf = (message: ShownMessage) => message.id;
const typeOf = (message: ShownMessage) => (message.deletedAt ? 'deleted' : message.kind);

export function MessageList({ messages, firstUnreadId, hasOlder }: Props) {
  const { conversationId } = useChatPlace();
  const { timelines } = useAccount();
  const { timeZone } = useMe();
  const { blocked } = useBlocked();
  const { quiet } = usePalette();
  const list = useRef<FlashListRef<ShownMessage>>(null);

  // A row's headings depend on the message before it. So that an older page never changes the height of a row
  // that is being read, the oldest message waits unseen until its own predecessor is here.
  const held = Number(hasOlder && messages.length > 1);
  const rows = useMemo(() => messages.slice(held), [messages, held]);
  const [openAt] = useState(() =>
    firstUnreadId
      ? Math.max(
          0,
          rows.findIndex(({ id }) => id === firstUnreadId),
        )
      : undefined,
  );
  const { away, unseen, jump, listeners } = useListEnd(list, rows, openAt);
  const older = useOnlineAction(() => timelines.loadOlder(conversationId));

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ShownMessage>) => (
      <MessageRow
        message={item}
        {...headingsOf(item, messages[index + held - 1], timeZone)}
        firstUnread={item.id === firstUnreadId}
        hidden={blocked.some(({ id }) => id === item.senderId)}
      />
    ),
    [messages, held, timeZone, firstUnreadId, blocked],
  );

  const top = (
    <Stack centred style={styles.top}>
      {hasOlder && older.error && <Button look="bare" height="small" title={t('chat.loadOlder')} onPress={older.run} />}
      {older.busy && <ActivityIndicator aria-label={t('common.loading')} color={quiet} />}
    </Stack>
  );

  return (
    <Stack fill>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        renderItem={renderItem}
        keyExtractor={idOf}
        getItemType={typeOf}
        initialScrollIndex={openAt}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        ListHeaderComponent={top}
        onStartReached={hasOlder ? older.run : undefined}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listeners}
      />
      {away && <JumpToLatest count={unseen} onPress={jump} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { height: size.touch } });
