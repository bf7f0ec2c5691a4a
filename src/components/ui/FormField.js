import { useController } from 'react-hook-form'
import TextField from './TextField'

/** A text field bound to a form from `useSchemaForm`. */
export default function FormField ({ form, name, ...props }) {
  const { field: { ref, value, onChange, onBlur }, fieldState: { error } } = useController({ control: form.control, name })
  return <TextField ref={ref} value={value} error={error?.message} onChangeText={onChange} onBlur={onBlur} {...props} />
}
