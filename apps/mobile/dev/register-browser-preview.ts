import { registerApp } from '../src/register-app';
import { createBrowserDependencies } from './browser-dependencies';

registerApp(createBrowserDependencies());
