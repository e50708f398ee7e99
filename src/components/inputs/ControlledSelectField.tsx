import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { SelectField } from './SelectField';

interface ControlledSelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>
  extends
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
    Omit<
      ComponentProps<typeof SelectField>,
      'value' | 'onChange' | 'errorMessage'
    > {}

/** A SelectField bound to react-hook-form. */
export function ControlledSelectField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  ...selectFieldProps
}: ControlledSelectFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectField
      {...selectFieldProps}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
