import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import Plug from 'lucide-react-native/icons/plug';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import type { Hue } from '../../theme/colors';
import { useConnections, useQueues, useUsers } from '../directory/useDirectory';
import { useStages } from '../pipeline/useStages';
import { useUserId } from '../session/useRuntime';

// A new company has the stages New, Won and Lost.
const DEFAULT_STAGE_COUNT = 3;

type SetupStep = {
  title: string;
  description: string;
  icon: LucideIcon;
  hue: Hue;
  /** What the step has produced. Undefined until it is done. */
  result: string | undefined;
  onPress: () => void;
};

export function useSetupSteps(openChannelSheet: () => void): SetupStep[] {
  const navigation = useNavigation();
  const userId = useUserId();
  const queues = useQueues();
  const connections = useConnections().map(({ label }) => ({ name: label }));
  const teammates = useUsers().filter((user) => user.active && user.id !== userId);
  const stages = useStages();

  return [
    {
      title: 'Create a queue',
      description: 'Where new conversations wait',
      icon: Layers,
      hue: 'cyan',
      result: formatResult(queues, 'queues'),
      onPress: () => navigation.navigate('QueueForm'),
    },
    {
      title: 'Add your agents',
      description: 'Give each teammate a sign-in',
      icon: UserRoundPlus,
      hue: 'indigo',
      result: formatResult(teammates, 'teammates'),
      onPress: () => navigation.navigate('UserForm'),
    },
    // The first conversation replaces the checklist, so the required steps precede this one.
    {
      title: 'Connect a channel',
      description: 'WhatsApp, Instagram and more',
      icon: Plug,
      hue: 'blue',
      result: formatResult(connections, 'channels'),
      onPress: connections.length > 0 ? () => navigation.navigate('Connections') : openChannelSheet,
    },
    {
      title: 'Set up your pipeline',
      description: 'Add the stages for your deals',
      icon: SquareKanban,
      hue: 'orange',
      result: stages.length > DEFAULT_STAGE_COUNT ? `${stages.length} stages` : undefined,
      onPress: () => navigation.navigate('TeamAdmin', { tab: 'stages' }),
    },
  ];
}

function formatResult(records: { name: string }[], pluralNoun: string): string | undefined {
  if (records.length > 1) return `${records.length} ${pluralNoun} added`;
  return records[0] && `${records[0].name} added`;
}
