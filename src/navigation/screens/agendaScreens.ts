export const agendaScreens = {};
