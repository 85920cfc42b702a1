import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useIdentify } from '../../hooks/contexts';
import { useBlocked } from '../../hooks/conversations';
import { useLive } from '../../hooks/useLive';
import { space } from '../../theme';
import { Txt } from '../common';
import { useChatPlace } from './chatContext';

/** It keeps its room while empty, so that the messages don't move when someone starts typing. */
export function TypingLine() {
  const { conversationId } = useChatPlace();
  const identify = useIdentify();
  const { blocked } = useBlocked();
  const typists = useLive((live) => live.typing[conversationId]) ?? [];
  const [first, ...others] = typists
    .filter((userId) => !blocked.some(({ id }) => id === userId))
    .map((userId) => identify(userId).name);

  return (
    <View style={styles.line}>
      {!!first && (
        <Txt kind="caption" tone="quiet" numberOfLines={1}>
          {t('chat.typing', { name: first, second: others[0], count: others.length })}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: space.xl, justifyContent: 'center', paddingHorizontal: space.lg },
});
