export const crmScreens = {};
