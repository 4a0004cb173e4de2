import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '~/App';
import { createExpoAdapters } from '~/platform/expo/createExpoAdapters';

void SplashScreen.preventAutoHideAsync();

// app.config.ts refuses a release build without an HTTPS address.
const adapters = createExpoAdapters(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000');

registerRootComponent(() => createElement(App, { adapters }));
