import { useNavigation } from '@react-navigation/native';
import TagIcon from 'lucide-react-native/icons/tag';

import { AdminCardList } from './AdminCardList';
import type { AdminListProps } from './adminTabs';
import { useTagsQuery } from '../../hooks/directory/useDirectory';
import { getSwatchHue } from '../../theme/swatches';
import { CardRow } from '../../ui/CardRow';

export function TagList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useTagsQuery();

  return (
    <AdminCardList
      tab="tags"
      query={query}
      search={search}
      renderRow={(tag, index) => (
        <CardRow
          key={tag.id}
          icon={TagIcon}
          hue={getSwatchHue(tag.color)}
          title={tag.name}
          hasChevron
          hasDivider={index > 0}
          onPress={() => navigation.navigate('TagForm', { tag })}
        />
      )}
    />
  );
}
