export const mediaArea = {
    createFunctions: () => ({}),
};
