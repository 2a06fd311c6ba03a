import type { Channel } from '../../api/connections';

export const channelDetails: Record<
  Channel,
  { name: string; summary: string; exampleLabel: string }
> = {
  whatsapp_official: {
    name: 'WhatsApp official',
    summary: 'Meta’s Cloud API, with templates',
    exampleLabel: 'Main line',
  },
  whatsapp_direct: {
    name: 'WhatsApp direct',
    summary: 'Link a phone, like WhatsApp Web',
    exampleLabel: 'Front desk phone',
  },
  instagram: {
    name: 'Instagram',
    summary: 'Messages to a professional account',
    exampleLabel: '@yourcompany',
  },
  messenger: {
    name: 'Messenger',
    summary: 'Messages to a Facebook Page',
    exampleLabel: 'Facebook page',
  },
  webchat: {
    name: 'Web chat',
    summary: 'A chat bubble on your website',
    exampleLabel: 'Website chat',
  },
};
