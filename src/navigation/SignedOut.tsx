import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useDevice } from '../hooks/contexts';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { Pages, ThemedNavigation } from './ThemedNavigation';

export function SignedOut() {
  const { pushes } = useDevice();
  // The last user's notifications and photos are held outside the app's own storage.
  useEffect(
    () => void Promise.allSettled([pushes.clear(), Image.clearDiskCache(), Image.clearMemoryCache()]),
    [pushes],
  );

  return (
    <ThemedNavigation>
      <Pages.Navigator screenOptions={{ headerShown: false }}>
        <Pages.Screen name="Welcome" component={WelcomeScreen} />
        <Pages.Screen name="Code" component={CodeScreen} />
      </Pages.Navigator>
    </ThemedNavigation>
  );
}
