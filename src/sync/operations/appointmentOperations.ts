export const appointmentOperations = {};
