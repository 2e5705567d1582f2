export const pagesArea = {
    createFunctions: () => ({}),
};
