import { useController } from 'react-hook-form'
import TextField from './TextField'

/** A text field bound to a form from `useSchemaForm`. */
export default function FormField ({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name })
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  )
}
