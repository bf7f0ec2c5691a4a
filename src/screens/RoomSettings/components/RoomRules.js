import { View } from 'react-native'
import ChipChoices from '../../../components/ChipChoices'
import ChoiceRow from '../../../components/ChoiceRow'
import Section from '../../../components/ui/Section'

const VISIBILITIES = {
  private: { title: 'Private', icon: 'lock-closed-outline', detail: 'Only people you invite or approve' },
  public: { title: 'Public', icon: 'globe-outline', detail: 'Anyone can find it, read its comments and join' }
}

const POSTERS = { members: 'Members', admins: 'Admins' }

/** A room's visibility and its three permissions. `onChange` gets the one field that changed. */
export default function RoomRules ({ room, onChange }) {
  const isPrivate = room.visibility === 'private'
  const bind = (name) => ({ value: room[name], onChange: (value) => onChange({ [name]: value }) })
  return (
    <>
      <Section title='Who can enter'>
        <View role='radiogroup' aria-label='Who can enter'>
          {Object.entries(VISIBILITIES).map(([visibility, row]) => (
            <ChoiceRow key={visibility} {...row} isChosen={visibility === room.visibility} onPress={() => onChange({ visibility })} />
          ))}
        </View>
      </Section>
      <ChipChoices
        title='Who can view media'
        options={{ members: 'Members', anyone: 'Anyone' }}
        {...bind('canViewMedia')}
        {...(isPrivate && { options: { members: 'Members' }, value: 'members', note: 'Only a public room can show its media to anyone.' })}
      />
      <ChipChoices title='Who can comment' options={{ ...POSTERS, off: 'Off' }} {...bind('canComment')} />
      <ChipChoices title='Who can post media' options={POSTERS} {...bind('canPostMedia')} />
    </>
  )
}
