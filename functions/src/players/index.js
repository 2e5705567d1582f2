export const playersArea = {
    createFunctions: () => ({}),
};
