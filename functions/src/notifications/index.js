export const notificationsArea = {
    createFunctions: () => ({}),
};
