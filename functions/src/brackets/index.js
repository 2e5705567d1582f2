export const bracketsArea = {
    createFunctions: () => ({}),
};
