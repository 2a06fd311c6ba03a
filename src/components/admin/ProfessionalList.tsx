import { useNavigation } from '@react-navigation/native';

import { AdminCardList } from './AdminCardList';
import type { AdminListProps } from './adminTabs';
import { useProfessionalsQuery } from '../../hooks/agenda/useProfessionalsQuery';
import { Avatar } from '../../ui/Avatar';
import { CardRow } from '../../ui/CardRow';

export function ProfessionalList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useProfessionalsQuery();

  return (
    <AdminCardList
      tab="professionals"
      query={query}
      search={search}
      renderRow={(professional, index) => (
        <CardRow
          key={professional.id}
          leading={<Avatar name={professional.name} />}
          title={professional.name}
          hasChevron
          hasDivider={index > 0}
          onPress={() => navigation.navigate('ProfessionalForm', { professional })}
        />
      )}
    />
  );
}
