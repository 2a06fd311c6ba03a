import { z } from 'zod';

import type { AccountField } from './metaGuides';
import type { Channel, Connection } from '../../api/connections';
import type { Schemas } from '../../api/types';
import { nameSchema } from '../../lib/fieldSchemas';

const MAX_SITE_COUNT = 20;
const SITE_PATTERN =
  /^(https?:\/\/)?(localhost|[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+)(:\d{1,5})?([/?#]\S*)?$/iu;
const ACCOUNT_ID_PATTERN = /^\d{1,54}$/;
const SECRET_PATTERN = /^[!-~]{1,1000}$/;

const pastedValue = z.string().trim();

const baseSchema = z.object({
  label: nameSchema,
  default_queue_id: z.string().nullable(),
  is_rating_enabled: z.boolean(),
  sites: z.string(),
  external_id: pastedValue,
  business_account_id: pastedValue,
  access_token: pastedValue,
  app_secret: pastedValue,
  meta_app_secret: pastedValue,
});

export type ConnectionFormValues = z.infer<typeof baseSchema>;

export function getDefaultValues(connection: Partial<Connection>): ConnectionFormValues {
  return {
    label: connection.label ?? '',
    default_queue_id: connection.default_queue_id ?? null,
    is_rating_enabled: connection.is_rating_enabled ?? true,
    sites: connection.allowed_origins?.join('\n') ?? '',
    external_id: '',
    business_account_id: '',
    access_token: '',
    app_secret: '',
    meta_app_secret: '',
  };
}

export function createConnectionSchema(channel: Channel, accountFields: AccountField[] = []) {
  return baseSchema.superRefine((values, context) => {
    function addError(name: keyof ConnectionFormValues, message: string | undefined): void {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
    for (const field of accountFields)
      addError(field.name, getAccountFieldError(field, values[field.name]));
    if (channel === 'webchat') addError('sites', getSitesError(splitSites(values.sites)));
  });
}

export function buildSettings({
  label,
  default_queue_id,
  is_rating_enabled,
  sites,
}: ConnectionFormValues) {
  return { label, default_queue_id, is_rating_enabled, allowed_origins: splitSites(sites) };
}

export function buildCredentials(values: ConnectionFormValues): Schemas['Credentials'] {
  return {
    business_account_id: values.business_account_id || undefined,
    access_token: values.access_token || undefined,
    app_secret: values.app_secret || undefined,
    meta_app_secret: values.meta_app_secret || undefined,
  };
}

function splitSites(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

function getAccountFieldError(field: AccountField, value: string): string | undefined {
  if (value === '') return field.isOptional ? undefined : 'Paste this from your Meta app.';
  if (field.isSecret) {
    return SECRET_PATTERN.test(value) ? undefined : 'Copy it again, without spaces or other text.';
  }
  return ACCOUNT_ID_PATTERN.test(value) ? undefined : 'An ID has only digits.';
}

function getSitesError(sites: string[]): string | undefined {
  if (sites.length === 0) return 'Enter your website’s address.';
  if (sites.length > MAX_SITE_COUNT) return `Enter up to ${MAX_SITE_COUNT} websites.`;
  const invalidSite = sites.find((site) => !SITE_PATTERN.test(site));
  return invalidSite && `“${invalidSite}” isn’t a website address.`;
}
