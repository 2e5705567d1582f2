export const diamondsArea = {
    createFunctions: () => ({}),
};
