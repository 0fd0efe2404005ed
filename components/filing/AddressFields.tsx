import { useTranslation } from 'react-i18next';

import { CourtFinderLinks } from './CourtFinderLinks';
import { type StepFieldsProps, FilingTextField } from './fields';
import type { FilingControl } from './useFilingForm';

interface AddressProps {
  control: FilingControl;
  party: 'employee' | 'employer' | 'court';
}

function Address({ control, party }: AddressProps) {
  // The phone's own address fits only the employee.
  const isOwn = party === 'employee';
  return (
    <>
      <FilingTextField
        control={control}
        name={`${party}Street`}
        autoComplete={isOwn ? 'street-address' : 'off'}
      />
      <FilingTextField
        control={control}
        name={`${party}Postcode`}
        autoComplete={isOwn ? 'postal-code' : 'off'}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
      />
      <FilingTextField
        control={control}
        name={`${party}City`}
        textContentType={isOwn ? 'addressCity' : 'none'}
      />
    </>
  );
}

export function EmployeeFields({ control }: StepFieldsProps) {
  return (
    <>
      <FilingTextField control={control} name="employeeName" autoComplete="name" />
      <Address control={control} party="employee" />
    </>
  );
}

export function EmployerFields({ control, instructions }: StepFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FilingTextField control={control} name="employerName" />
      {instructions.kind === 'claim' && (
        <FilingTextField
          control={control}
          name="employerRepresentative"
          hint={t('filing.hints.employerRepresentative')}
        />
      )}
      <Address control={control} party="employer" />
    </>
  );
}

export function CourtFields({ control, instructions }: StepFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <CourtFinderLinks links={instructions.links} />
      <FilingTextField
        control={control}
        name="courtName"
        placeholder={t('filing.hints.courtName')}
      />
      <Address control={control} party="court" />
    </>
  );
}
