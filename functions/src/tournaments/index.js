export const tournamentsArea = {
    createFunctions: () => ({}),
};
