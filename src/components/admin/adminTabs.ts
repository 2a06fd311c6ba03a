import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Layers from 'lucide-react-native/icons/layers';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';

export const adminTabs = {
  users: {
    label: 'Users',
    noun: 'user',
    icon: UserRound,
    formRoute: 'UserForm',
    description: 'Everyone on your team signs in with an account you create.',
  },
  queues: {
    label: 'Queues',
    noun: 'queue',
    icon: Layers,
    formRoute: 'QueueForm',
    description:
      'New conversations wait in a queue, such as Sales or Support. Agents see only their own queues.',
  },
  tags: {
    label: 'Tags',
    noun: 'tag',
    icon: Tag,
    formRoute: 'TagForm',
    description: 'Tags label conversations, so your team can spot and filter them.',
  },
  stages: {
    label: 'Stages',
    noun: 'stage',
    icon: SquareKanban,
    formRoute: 'StageForm',
    description: 'Stages are the columns of your pipeline, in this order.',
  },
  professionals: {
    label: 'Professionals',
    noun: 'professional',
    icon: CalendarDays,
    formRoute: 'ProfessionalForm',
    description:
      'Professionals are the people your customers book with. They don’t need to sign in.',
  },
} as const;

export type AdminTab = keyof typeof adminTabs;

export type AdminListProps = { search: string };
