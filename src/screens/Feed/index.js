import Screen from '../../components/Screen'

export default function Feed () {
  return <Screen isTab title='Feed' />
}
