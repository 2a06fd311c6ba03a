import { useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';

export const reportScreens = {
  Reports: { screen: ReportsScreen, if: useIsSupervisor },
};
