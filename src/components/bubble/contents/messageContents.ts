import type { ComponentType } from 'react';

import { ContactCardContent } from './ContactCardContent';
import { LocationContent } from './LocationContent';
import type { MessageContentProps } from './MessageContentProps';
import { UnavailableContent } from './UnavailableContent';
import type { Message } from '../../../api/messages';
import { InteractiveContent } from '../../interactive/InteractiveContent';
import { MediaContent } from '../../media/MediaContent';
import { TemplateContent } from '../../templates/TemplateContent';

/** A type that is not listed is shown as text. */
export const messageContents: Partial<Record<Message['type'], ComponentType<MessageContentProps>>> =
  {
    image: MediaContent,
    video: MediaContent,
    audio: MediaContent,
    sticker: MediaContent,
    document: MediaContent,
    template: TemplateContent,
    interactive: InteractiveContent,
    contact_card: ContactCardContent,
    location: LocationContent,
    unsupported: UnavailableContent,
  };
