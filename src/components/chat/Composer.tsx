import { LIMITS } from '@chatpace/contract';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useIdentify } from '../../hooks/contexts';
import { space } from '../../theme';
import { mentionQuery, NO_DRAFT, retyped, toContent, toDraft, withMention } from '../../utils/draft';
import { ErrorText, Fact, RoundButton, Stack } from '../common';
import { type Composing, useChatPlace } from './chatContext';
import { GifButton } from './GifButton';
import { GrowingInput } from './GrowingInput';
import { MentionChoices } from './MentionChoices';
import { Quote } from './Quote';
import { useDraft } from './useDraft';
import { useSending } from './useSending';

interface Props {
  composing: Composing | null;
  onDone: () => void;
}

/** The input bar. What is typed stays in here, so that typing draws no message again. */
export function Composer({ composing, onDone }: Props) {
  const { conversationId } = useChatPlace();
  const identify = useIdentify();
  const editing = composing?.mode === 'edit';
  const [draft, setDraft] = useDraft(
    conversationId,
    editing ? () => toDraft(composing.message.body, (id) => identify(id).name) : undefined,
  );
  const { sendText, sendPhotos, sendGif } = useSending(conversationId, composing, onDone);
  const input = useRef<TextInput>(null);
  const selectedFrom = useRef<number>(undefined);

  useEffect(() => {
    if (composing) input.current?.focus();
  }, [composing]);

  const content = toContent(draft);
  const excess = content.body.length - LIMITS.messageBody;
  const typedName = mentionQuery(draft);

  function mention(userId: string) {
    setDraft(withMention(draft, userId, identify(userId).name));
    input.current?.focus();
  }

  function send() {
    sendText(content);
    setDraft(NO_DRAFT);
  }

  return (
    <Stack gap="xs" style={styles.bar}>
      {typedName !== null && <MentionChoices typed={typedName} onPick={mention} />}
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
        {!editing && (
          <RoundButton
            look="bare"
            icon="image-outline"
            label={t('chat.attachPhoto')}
            onPress={() => void sendPhotos()}
          />
        )}
        {!editing && <GifButton onPick={sendGif} />}
        <GrowingInput
          ref={input}
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft.text}
          onChangeText={(text) => {
            setDraft(retyped(draft, text, selectedFrom.current));
            selectedFrom.current = undefined;
          }}
          onSelectionChange={({ nativeEvent: { selection } }) => {
            selectedFrom.current = selection.start < selection.end ? selection.start : undefined;
          }}
        />
        <RoundButton
          look="filled"
          icon={editing ? 'checkmark' : 'arrow-up'}
          label={t(editing ? 'common.save' : 'chat.send')}
          disabled={!content.body || excess > 0}
          onPress={send}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  above: { paddingLeft: space.sm },
  controls: { alignItems: 'flex-end' },
});
