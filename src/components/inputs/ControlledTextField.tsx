import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>
  extends
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
    Omit<
      TextFieldProps,
      'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
    > {}

/** A TextField bound to react-hook-form. Move focus with the form's `setFocus`. */
export function ControlledTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  ...textFieldProps
}: ControlledTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
