export const teamChatScreens = {};
