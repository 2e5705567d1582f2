export const accountsArea = {
    createFunctions: () => ({}),
};
