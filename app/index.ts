import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { launchShell } from './services/launchShell';

// The device is read while React starts.
const shell = launchShell();
registerRootComponent(() => createElement(App, { shell }));
