export const sfuSettings = {};
