export const teamChatOperations = {};
