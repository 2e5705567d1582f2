export const deletionArea = {
    createFunctions: () => ({}),
};
