export const challengesArea = {
    createFunctions: () => ({}),
};
