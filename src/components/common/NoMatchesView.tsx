import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyView } from '../../ui/EmptyView';

export function NoMatchesView() {
  return <EmptyView icon={SearchX} title="No matches" message="Try another name or word." />;
}
