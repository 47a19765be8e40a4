export const clockService = { getNowMs: () => Date.now() };
