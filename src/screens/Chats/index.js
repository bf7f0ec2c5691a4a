import Screen from '../../components/Screen'

export default function Chats () {
  return <Screen isTab title='Chats' />
}
