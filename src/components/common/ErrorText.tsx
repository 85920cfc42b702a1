import { View } from 'react-native';
import { Fact } from './Fact';

export function ErrorText({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <View role="alert" aria-live="polite">
      <Fact icon="alert-circle" tone="error" text={text} />
    </View>
  );
}
