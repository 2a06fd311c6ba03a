export const dealOperations = {};
