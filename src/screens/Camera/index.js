import Screen from '../../components/Screen'

export default function Camera () {
  return <Screen isTab title='Camera' />
}
