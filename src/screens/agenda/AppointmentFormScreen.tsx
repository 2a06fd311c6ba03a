import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';

import { DeleteAppointmentButton } from '../../components/agenda/DeleteAppointmentButton';
import { DurationField } from '../../components/agenda/DurationField';
import { ProfessionalField } from '../../components/agenda/ProfessionalField';
import { StartWarning } from '../../components/agenda/StartWarning';
import { FormScreen } from '../../components/common/FormScreen';
import { ContactField } from '../../components/contacts/ContactField';
import { DateTimeFields } from '../../components/dateTime/DateTimeFields';
import {
  type AppointmentFormParams,
  useAppointmentForm,
} from '../../hooks/agenda/useAppointmentForm';
import { FormTextField } from '../../ui/FormTextField';

type Props = StaticScreenProps<
  AppointmentFormParams & {
    /** Saving then takes the Agenda to the appointment's time. */
    isFromAgenda?: boolean;
  }
>;

export function AppointmentFormScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  const { appointment, isFromAgenda } = params;
  const { form, period, overlaps, saveAppointment } = useAppointmentForm(params);
  const { control, formState } = form;
  const { errors } = formState;
  const submitLabel = appointment ? 'Save changes' : 'Book appointment';

  const submitForm = form.handleSubmit(async (values) => {
    if (!(await saveAppointment(values))) return;
    const agendaRoute = { screen: 'Agenda', params: values.start };
    if (isFromAgenda) navigation.dispatch(StackActions.popTo('Tabs', agendaRoute));
    else navigation.goBack();
  });

  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      submitLabel={overlaps.length > 0 ? 'Save anyway' : submitLabel}
      warning={<StartWarning period={period} overlaps={overlaps} />}
      formState={formState}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="contact"
        render={({ field: { value, onChange } }) => (
          <ContactField
            value={value}
            error={errors.contact?.message}
            isDisabled={appointment !== undefined}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="professional"
        render={({ field: { value, onChange } }) => (
          <ProfessionalField
            value={value}
            error={errors.professional?.message}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="start"
        render={({ field: { value, onChange } }) => (
          <DateTimeFields value={value} error={errors.start?.message} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field: { value, onChange } }) => (
          <DurationField value={value} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What is it for? Only your team sees this."
        multiline
      />
      {appointment && (
        <DeleteAppointmentButton appointment={appointment} onConfirm={() => form.reset()} />
      )}
    </FormScreen>
  );
}
