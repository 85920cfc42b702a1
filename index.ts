import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { phoneDevice } from './src/device/phone';

// App hides it, once what is stored has been read.
void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { device: phoneDevice }));
