import { useController } from 'react-hook-form';

import { TextField } from './TextField.jsx';

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur } = field;
  return (
    <TextField
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
