export const matchesArea = {
    createFunctions: () => ({}),
};
