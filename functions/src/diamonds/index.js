import { refundExpiredCharges } from "./refundDiamonds.js";

export const diamondsArea = {
    createFunctions: () => ({}),
    runCleanup: refundExpiredCharges,
};
