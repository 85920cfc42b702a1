import { impactAsync } from 'expo-haptics';
import { t } from 'i18next';
import { useCallback, useMemo } from 'react';
import { type PointerEvent, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ShownMessage } from '../../stores/writes/chat';
import { showSheet } from '../common';
import { useChatPlace } from './chatContext';
import { MessageSheet } from './MessageSheet';

const HOLD_MS = 350;

/** Takes a mouse from the photo, card or link that it pressed, so that its release is no click. */
let takePointer: (() => void) | undefined;
function notePointer({ currentTarget, nativeEvent: { pointerId } }: PointerEvent) {
  takePointer = () => currentTarget.setPointerCapture(pointerId);
}

/** Opens a message's sheet on a long press, or by a screen reader's action. */
export function Holdable({ message, ...view }: ViewProps & { message: ShownMessage }) {
  const place = useChatPlace();
  const hold = useCallback(() => {
    takePointer?.();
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
        onPointerDown={notePointer}
        {...view}
      />
    </GestureDetector>
  );
}
