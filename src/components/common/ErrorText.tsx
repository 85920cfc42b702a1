import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Fact } from './Fact';

export function ErrorText({ text }: { text?: string }) {
  // iOS has no live regions.
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <View role="alert" aria-live="polite">
      <Fact icon="alert-circle" tone="error" text={text} />
    </View>
  );
}
