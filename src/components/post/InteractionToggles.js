import { useController } from 'react-hook-form'
import Section from '../ui/Section'
import ToggleRow from '../ui/ToggleRow'

function FormToggle ({ form, name, ...props }) {
  const { field: { value, onChange } } = useController({ control: form.control, name })
  return <ToggleRow isOn={value} onChange={onChange} {...props} />
}

/** A form's `allowRemix` and `allowComments`. Only a Vibe can be remixed. */
export default function InteractionToggles ({ form, kind }) {
  return (
    <Section>
      {kind === 'vibe' && (
        <FormToggle form={form} name='allowRemix' icon='shuffle' title='Allow remix' detail='Remixes reach only people who can see this.' />
      )}
      <FormToggle form={form} name='allowComments' icon='chatbubble-outline' title='Allow comments' />
    </Section>
  )
}
