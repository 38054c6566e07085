export const liveMap = {};
