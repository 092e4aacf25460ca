import { registerRootComponent } from 'expo';

import { App } from './src/App.js';

registerRootComponent(App);
