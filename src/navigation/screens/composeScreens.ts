export const composeScreens = {};
