import { impactAsync } from 'expo-haptics';
import { t } from 'i18next';
import { useCallback, useMemo, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ShownMessage } from '../../stores/writes/chat';
import { showSheet } from '../common';
import { useChatPlace } from './chatContext';
import { MessageSheet } from './MessageSheet';

const HOLD_MS = 350;

/** Opens a message's sheet on a long press, or by a screen reader's action. */
export function Holdable({ message, ...view }: ViewProps & { message: ShownMessage }) {
  const place = useChatPlace();
  const takePointer = useRef<() => void>(undefined);
  const hold = useCallback(() => {
    // A mouse is taken from the photo, card or link under it, or its release would be a click.
    takePointer.current?.();
    void impactAsync();
    showSheet(t('chat.message'), <MessageSheet message={message} place={place} />);
  }, [message, place]);
  const gesture = useMemo(() => Gesture.LongPress().minDuration(HOLD_MS).runOnJS(true).onStart(hold), [hold]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        accessible={message.kind === 'text'}
        accessibilityActions={[{ name: 'longpress', label: t('chat.actions') }]}
        onAccessibilityAction={hold}
        onPointerDown={({ currentTarget, nativeEvent: { pointerId } }) => {
          takePointer.current = () => currentTarget.setPointerCapture(pointerId);
        }}
        {...view}
      />
    </GestureDetector>
  );
}
