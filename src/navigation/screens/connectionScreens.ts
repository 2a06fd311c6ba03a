export const connectionScreens = {};
