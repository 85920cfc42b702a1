import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useMe } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import type { ShownMessage } from '../../stores/writes/chat';
import { space } from '../../theme';
import { DRAWN_AHEAD, Parked, Stack } from '../common';
import { JumpContext, useChatPlace } from './chatContext';
import { type ChatRow, toRows } from './chatRows';
import { JumpToLatest } from './JumpToLatest';
import { MessageRow } from './MessageRow';
import { OlderState } from './OlderState';
import { useListPlace } from './useListPlace';

interface Props {
  messages: ShownMessage[];
  firstUnreadId?: string;
  hasOlder: boolean;
}

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const idOf = ({ message }: ChatRow) => message.id;
const typeOf = ({ message }: ChatRow) => (message.deletedAt ? 'deleted' : message.kind);

export const MessageList = memo(function MessageList({ messages, firstUnreadId, hasOlder }: Props) {
  const { conversationId } = useChatPlace();
  const { timelines } = useAccount();
  const { timeZone } = useMe();
  const { blocked } = useBlocked();

  // A row's headings depend on the message before it. So that an older page never changes the height of a row
  // that is being read, the oldest message waits unseen until its own predecessor is here.
  const held = Number(hasOlder && messages.length > 1);
  const rows = useMemo(() => toRows(messages, timeZone).slice(held), [messages, timeZone, held]);
  const { away, unseen, jump, listProps } = useListPlace(rows, firstUnreadId);
  const older = useOnlineAction(() => timelines.loadOlder(conversationId));

  const renderItem = useCallback(
    ({ item: { message, newDay, startsGroup } }: ListRenderItemInfo<ChatRow>) => (
      <MessageRow
        message={message}
        newDay={newDay}
        startsGroup={startsGroup}
        firstUnread={message.id === firstUnreadId}
        hidden={blocked.some(({ id }) => id === message.senderId)}
      />
    ),
    [firstUnreadId, blocked],
  );

  return (
    <Stack fill>
      <JumpContext value={jump}>
        <Parked>
          <FlashList
            testID="messages"
            data={rows}
            drawDistance={DRAWN_AHEAD}
            renderItem={renderItem}
            keyExtractor={idOf}
            getItemType={typeOf}
            maintainVisibleContentPosition={FROM_THE_BOTTOM}
            ListHeaderComponent={View}
            ListHeaderComponentStyle={styles.overhang}
            onStartReached={hasOlder ? older.run : undefined}
            onStartReachedThreshold={1}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            {...listProps}
          />
        </Parked>
      </JumpContext>
      {away && hasOlder && (older.busy || !!older.error) && <OlderState busy={older.busy} onRetry={older.run} />}
      {away && <JumpToLatest count={unseen} onPress={() => jump()} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  // The list keeps still whichever row crosses its top edge. With any room above the first, that would be a new one.
  overhang: { marginBottom: -space.xs },
});
