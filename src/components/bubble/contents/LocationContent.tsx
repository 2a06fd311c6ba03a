import MapPin from 'lucide-react-native/icons/map-pin';
import { Platform } from 'react-native';

import type { MessageContentProps } from './MessageContentProps';
import { UnavailableContent } from './UnavailableContent';
import { BubbleFooter } from '../BubbleFooter';
import { BubbleFrame } from '../BubbleFrame';
import { BubbleTileRow, tileFooterStyle } from '../BubbleTileRow';
import { openLink } from '../openLink';

const MAP_URL = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

export function LocationContent(props: MessageContentProps) {
  const { message, frame, footer } = props;
  const location = message.details?.location;
  if (!location) return <UnavailableContent {...props} />;
  const coordinates = [location.latitude, location.longitude].map((value) => value.toFixed(5));

  return (
    <BubbleFrame {...frame}>
      <BubbleTileRow
        icon={MapPin}
        title={location.name ?? 'Location'}
        subtitle={location.address ?? coordinates.join(', ')}
        links={[{ label: 'Open in Maps', onPress: () => openLink(MAP_URL + coordinates.join()) }]}
      />
      {footer && <BubbleFooter {...footer} style={tileFooterStyle} />}
    </BubbleFrame>
  );
}
