import type { Channel } from '../../api/connections';

export type AccountField = {
  name: 'external_id' | 'business_account_id' | 'access_token' | 'app_secret' | 'meta_app_secret';
  label: string;
  /** Where to find the value. */
  hint: string;
  isSecret?: boolean;
  isOptional?: boolean;
};

type MetaGuide = { fields: AccountField[]; webhookLocation: string };

const INSTAGRAM_LOCATION = 'Instagram › API setup with Instagram login';
const MESSENGER_LOCATION = 'Messenger › Messenger API Settings';

const accessToken = { name: 'access_token', label: 'Access token', isSecret: true } as const;
const appSecret = {
  name: 'app_secret',
  label: 'App secret',
  hint: 'In App settings › Basic.',
  isSecret: true,
} as const;

export const metaGuides: Partial<Record<Channel, MetaGuide>> = {
  whatsapp_official: {
    webhookLocation: 'WhatsApp › Configuration',
    fields: [
      {
        name: 'external_id',
        label: 'Phone number ID',
        hint: 'In WhatsApp › API Setup. It isn’t the phone number.',
      },
      {
        name: 'business_account_id',
        label: 'Business account ID',
        hint: 'Next to the phone number ID.',
      },
      {
        ...accessToken,
        hint: 'A permanent system user token with the whatsapp_business_messaging and whatsapp_business_management permissions.',
      },
      appSecret,
    ],
  },
  instagram: {
    webhookLocation: INSTAGRAM_LOCATION,
    fields: [
      { name: 'external_id', label: 'Instagram account ID', hint: `In ${INSTAGRAM_LOCATION}.` },
      {
        ...accessToken,
        hint: `Generate it in ${INSTAGRAM_LOCATION}. Ansero keeps it renewed.`,
      },
      {
        ...appSecret,
        label: 'Instagram app secret',
        hint: 'At the top of the same page. Ansero can’t check it, and no messages arrive if it’s wrong.',
      },
      {
        ...appSecret,
        name: 'meta_app_secret',
        label: 'Meta app secret (optional)',
        isOptional: true,
      },
    ],
  },
  messenger: {
    webhookLocation: MESSENGER_LOCATION,
    fields: [
      { name: 'external_id', label: 'Page ID', hint: `In ${MESSENGER_LOCATION}.` },
      {
        ...accessToken,
        hint: `Generate it in ${MESSENGER_LOCATION}, with the pages_messaging, pages_manage_metadata and pages_read_engagement permissions.`,
      },
      appSecret,
    ],
  },
};
