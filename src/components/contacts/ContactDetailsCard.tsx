import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Linking } from 'react-native';

import { ContactDetailRow } from './ContactDetailRow';
import { getContactHandles } from './contactHandles';
import type { Contact } from '../../api/contacts';
import { controlSize, iconSize } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import { channelKinds } from '../common/channels';
import { copyText } from '../common/copyText';

type Props = { contact: Contact; onEdit: () => void };

const buttonProps = {
  variant: 'plain',
  size: controlSize.touchTarget,
  iconSize: iconSize.lg,
  iconColor: 'textHint',
} as const;

export function ContactDetailsCard({ contact, onEdit }: Props) {
  const phone = contact.formatted_phone;
  const handles = getContactHandles(contact);
  const addresses = [
    ...(phone ? [{ ...handles.find(({ text }) => text === phone), text: phone }] : []),
    ...handles.filter(({ text }) => text !== phone),
  ];

  return (
    <Card isFlush>
      {addresses.map(({ channel, text }) => (
        <ContactDetailRow
          key={`${channel}/${text}`}
          hasDivider
          leading={
            channel ? (
              <ChannelIcon channel={channelKinds[channel]} size={iconSize.xxl} />
            ) : (
              <Icon icon={Smartphone} />
            )
          }
          actions={
            <>
              {text === phone && (
                <IconButton
                  {...buttonProps}
                  icon={Phone}
                  label={`Call ${text}`}
                  onPress={() => callPhone(text)}
                />
              )}
              <IconButton
                {...buttonProps}
                icon={Copy}
                label={`Copy ${text}`}
                onPress={() => void copyText(text)}
              />
            </>
          }
        >
          <Typography>{text}</Typography>
        </ContactDetailRow>
      ))}
      <Touchable accessibilityHint="Edits the notes" onPress={onEdit}>
        <ContactDetailRow leading={<Icon icon={NotebookPen} size={iconSize.lg} />}>
          <Typography variant="secondary" color={contact.notes ? 'textSecondary' : 'textHint'}>
            {contact.notes || 'Add notes'}
          </Typography>
        </ContactDetailRow>
      </Touchable>
    </Card>
  );
}

function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast({ tone: 'info', title: 'The call wasn’t started' }),
  );
}
