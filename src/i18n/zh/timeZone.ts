export const timeZone = {};
