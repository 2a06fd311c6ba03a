import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Platform } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { getBubbleColors } from '../bubbleTones';
import { ButtonBubble } from '../ButtonBubble';
import type { MessageContentProps } from './MessageContentProps';
import { UnavailableContent } from './UnavailableContent';
import { BubbleFrame } from '../BubbleFrame';
import { BubbleTileRow } from '../BubbleTileRow';
import { openLink } from '../openLink';

const MAP_URL = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

export function LocationContent(props: MessageContentProps) {
  const { message, frame, footer } = props;
  const location = message.details?.location;
  if (!location) return <UnavailableContent {...props} />;
  const coordinates = [location.latitude, location.longitude].map((value) => value.toFixed(5));
  const openMap = () => openLink(MAP_URL + coordinates.join());

  return (
    <ButtonBubble buttons={[{ title: 'Open in Maps', icon: ExternalLink, onPress: openMap }]}>
      <BubbleFrame {...frame} isJoinedBelow>
        <BubbleTileRow
          tile={<Icon icon={MapPin} color={getBubbleColors(frame.tone).accent} />}
          title={location.name ?? 'Location'}
          detail={location.address ?? coordinates.join(', ')}
          footer={footer}
        />
      </BubbleFrame>
    </ButtonBubble>
  );
}
