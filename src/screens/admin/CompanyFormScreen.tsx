import { useQuery } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { getRegionOptionsQuery, updateCompany } from '../../api/admin';
import { RegionField } from '../../components/admin/RegionField';
import { FormScreen } from '../../components/common/FormScreen';
import { StatusCard } from '../../components/common/StatusCard';
import { useServerForm } from '../../hooks/common/useServerForm';
import { useCompany } from '../../hooks/session/useCompany';
import { useApiClient } from '../../hooks/session/useRuntime';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';
import { SectionLabel } from '../../ui/SectionLabel';

const schema = z.object({
  name: nameSchema,
  timezone: z.string(),
  currency: z.string(),
  country_code: z.string(),
});

const regionFields = [
  {
    name: 'timezone',
    listName: 'timezones',
    label: 'Time zone',
    icon: Clock,
    hint: 'For the Agenda, scheduled messages and reports.',
  },
  {
    name: 'currency',
    listName: 'currencies',
    label: 'Currency',
    icon: Banknote,
    hint: 'For deals. Existing values aren’t converted.',
  },
  {
    name: 'country_code',
    listName: 'countries',
    label: 'Country',
    icon: Globe,
    hint: 'For phone numbers typed without a country code.',
  },
] as const;

export function CompanyFormScreen() {
  const { name, timezone, currency, country_code } = useCompany();
  const query = useQuery(getRegionOptionsQuery(useApiClient()));
  const regionOptions = query.data;
  const { form, screenProps } = useServerForm({
    schema,
    defaultValues: { name, timezone, currency, country_code },
    sendRequest: updateCompany,
    successMessage: 'Company settings saved',
  });

  return (
    <FormScreen title="Company settings" submitLabel="Save" {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Company name"
        autoCapitalize="words"
      />
      {regionOptions ? (
        regionFields.map(({ name: fieldName, listName, ...fieldProps }) => (
          <Controller
            key={fieldName}
            control={form.control}
            name={fieldName}
            render={({ field, fieldState }) => (
              <RegionField
                {...fieldProps}
                options={regionOptions[listName]}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))
      ) : (
        <View>
          <SectionLabel title="Time zone, currency and country" />
          <StatusCard query={query} />
        </View>
      )}
    </FormScreen>
  );
}
