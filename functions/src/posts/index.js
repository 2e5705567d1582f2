export const postsArea = {
    createFunctions: () => ({}),
};
