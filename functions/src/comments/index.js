export const commentsArea = {
    createFunctions: () => ({}),
};
