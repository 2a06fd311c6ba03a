import { useNavigation } from '@react-navigation/native';

import { AdminList } from './AdminList';
import { type AdminListProps, adminTabs } from './adminTabs';
import { useProfessionals } from '../../hooks/agenda/useProfessionals';
import { formatCount } from '../../lib/formatCount';
import { Avatar } from '../../ui/Avatar';
import { CardRow } from '../../ui/CardRow';
import { CardSection } from '../common/CardSection';

export function ProfessionalList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useProfessionals();

  return (
    <AdminList tab="professionals" query={query} search={search}>
      {(professionals) => (
        <CardSection
          title={formatCount(professionals.length, 'professional')}
          hint={adminTabs.professionals.description}
        >
          {professionals.map((professional, index) => (
            <CardRow
              key={professional.id}
              leading={<Avatar name={professional.name} />}
              title={professional.name}
              hasChevron
              hasDivider={index > 0}
              onPress={() => navigation.navigate('ProfessionalForm', { professional })}
            />
          ))}
        </CardSection>
      )}
    </AdminList>
  );
}
