export const FINISH_POINTS = { spin: 1, over: 2, burst: 2, extreme: 3 };
export const FINISH_TYPES = Object.keys(FINISH_POINTS);
