export { MainLayout as default } from '../../navigation/MainLayout';

// A link that opens the app from a cold start gets the tabs behind its screen.
export const unstable_settings = { anchor: '(tabs)' };
