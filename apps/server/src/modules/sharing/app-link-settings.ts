export const appLinkSettings = {};
