export const systemClock = {getCurrentTime: () => new Date()};
