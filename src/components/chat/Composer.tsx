import { LIMITS } from '@chatpace/contract';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { space } from '../../theme';
import { mentionQuery, NO_DRAFT, retyped, toContent, withMention } from '../../utils/draft';
import { ErrorText, Fact, RoundButton, Stack } from '../common';
import { Attachments } from './Attachments';
import { type Composing, useChatPlace } from './chatContext';
import { GrowingInput } from './GrowingInput';
import { MentionChoices } from './MentionChoices';
import { Quote } from './Quote';
import { useDraft } from './useDraft';
import { type Mentionable, useMentionable } from './useMentionable';
import { useSending } from './useSending';

interface Props {
  composing: Composing | null;
  onDone: () => void;
}

/** A phone's own keyboard tells only the key, and its Enter starts a new line. */
interface HardwareKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

/** The input bar. What is typed stays in here, so that typing draws no message again. */
export function Composer({ composing, onDone }: Props) {
  const { conversationId } = useChatPlace();
  const editing = composing?.mode === 'edit';
  const [draft, setDraft] = useDraft(conversationId, composing);
  const { sendText } = useSending(conversationId, composing, onDone);
  const input = useRef<TextInput>(null);
  const selectedFrom = useRef<number>(undefined);
  /** Set only until the field has moved its caret there. */
  const [selection, setSelection] = useState<{ start: number }>();

  useEffect(() => {
    if (composing) input.current?.focus();
  }, [composing]);

  const content = toContent(draft);
  const excess = content.body.length - LIMITS.messageBody;
  const sendable = content.body !== '' && excess <= 0;
  const mentionable = useMentionable(mentionQuery(draft));

  function mention({ userId, name }: Mentionable) {
    const next = withMention(draft, userId, name);
    setDraft(next);
    setSelection({ start: next.caret });
    input.current?.focus();
  }

  function send() {
    sendText(content);
    setDraft(NO_DRAFT);
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing }: HardwareKey = event.nativeEvent;
    if (key === 'Escape' && !isComposing) onDone();
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (mentionable[0]) mention(mentionable[0]);
    else if (sendable) send();
  }

  return (
    <Stack gap="xs" style={styles.bar}>
      {mentionable.length > 0 && <MentionChoices people={mentionable} onPick={mention} />}
      {composing && (
        <Stack row gap="sm" style={styles.above}>
          <Stack fill>
            {editing ? (
              <Fact icon="create-outline" tone="accentText" text={t('chat.editing')} />
            ) : (
              <Quote messageId={composing.message.id} />
            )}
          </Stack>
          <RoundButton look="bare" icon="close" label={t('common.cancel')} onPress={onDone} />
        </Stack>
      )}
      {excess > 0 && <ErrorText text={t('chat.tooLong', { max: LIMITS.messageBody, excess })} />}
      <Stack row style={styles.controls}>
        {!editing && <Attachments composing={composing} onSent={onDone} />}
        <GrowingInput
          ref={input}
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft.text}
          selection={selection}
          onKeyPress={onKeyPress}
          onChangeText={(text) => {
            setDraft(retyped(draft, text, selectedFrom.current));
            selectedFrom.current = undefined;
            setSelection(undefined);
          }}
          onSelectionChange={({ nativeEvent: { selection: now } }) => {
            selectedFrom.current = now.start < now.end ? now.start : undefined;
            setSelection(undefined);
          }}
        />
        <RoundButton
          look="filled"
          icon={editing ? 'checkmark' : 'arrow-up'}
          label={t(editing ? 'common.save' : 'chat.send')}
          disabled={!sendable}
          onPress={send}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, paddingHorizontal: space.sm, paddingBottom: space.sm },
  above: { paddingLeft: space.sm },
  controls: { alignItems: 'flex-end' },
});
