export const moderationArea = {
    createFunctions: () => ({}),
};
