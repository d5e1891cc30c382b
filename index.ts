import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/app';
import { registerBackgroundSync } from './src/platform/background-sync';
import { createPhoneServices } from './src/platform/phone-services';
import { createRuntimeLoader } from './src/platform/runtime-loader';

const loadRuntime = createRuntimeLoader(createPhoneServices(process.env.EXPO_PUBLIC_API_URL));

void preventAutoHideAsync();
void registerBackgroundSync(loadRuntime);
registerRootComponent(() => createElement(App, { loadRuntime }));
