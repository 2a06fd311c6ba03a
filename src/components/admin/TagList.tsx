import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import TagIcon from 'lucide-react-native/icons/tag';

import { AdminList } from './AdminList';
import { type AdminListProps, adminTabs } from './adminTabs';
import { getTagsQuery } from '../../api/tags';
import { useApiClient } from '../../hooks/session/useRuntime';
import { formatCount } from '../../lib/formatCount';
import { sortByName } from '../../lib/sortByName';
import { getSwatchHue } from '../../theme/swatches';
import { CardRow } from '../../ui/CardRow';
import { CardSection } from '../common/CardSection';

export function TagList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useQuery({ ...getTagsQuery(useApiClient()), select: sortByName });

  return (
    <AdminList tab="tags" query={query} search={search}>
      {(tags) => (
        <CardSection title={formatCount(tags.length, 'tag')} hint={adminTabs.tags.description}>
          {tags.map((tag, index) => (
            <CardRow
              key={tag.id}
              icon={TagIcon}
              hue={getSwatchHue(tag.color)}
              title={tag.name}
              hasChevron
              hasDivider={index > 0}
              onPress={() => navigation.navigate('TagForm', { tag })}
            />
          ))}
        </CardSection>
      )}
    </AdminList>
  );
}
