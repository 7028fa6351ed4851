import { registerApp } from '../src/register-app';
import { createBrowserDependencies } from './browser-dependencies';
import { installBrowserControls } from './fakes/browser-controls';

installBrowserControls();
registerApp(createBrowserDependencies());
