import { useQuery } from '@tanstack/react-query'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import { useAtom } from 'jotai'
import { meQuery, updateMe } from '../../api/accounts'
import ChipChoices from '../../components/ChipChoices'
import FormScroll from '../../components/FormScroll'
import RowFallback from '../../components/RowFallback'
import Screen from '../../components/Screen'
import Row from '../../components/ui/Row'
import Section from '../../components/ui/Section'
import { useChange } from '../../hooks/useChange'
import { themeChoiceAtom } from '../../state'

const CREDITS = 'Stickers by Microsoft (MIT); emoji in browsers by Twemoji (CC BY 4.0).'

const THEMES = { system: 'System', light: 'Light', dark: 'Dark' }

const PageRow = ({ page, ...row }) => <Row hasChevron label={row.title} onPress={() => router.push(`/settings/${page}`)} {...row} />

function MessagePolicy () {
  const title = 'Who can message me'
  const me = useQuery(meQuery)
  const { mutate, isPending, variables } = useChange((dmPolicy) => updateMe({ dmPolicy }), { scope: { id: 'dmPolicy' } })
  if (!me.data) return <Section title={title}><RowFallback query={me} /></Section>
  return (
    <ChipChoices
      title={title}
      note='They can also add you to a group.'
      options={{ friends: 'Friends', everyone: 'Everyone' }}
      value={isPending ? variables : me.data.dmPolicy}
      onChange={mutate}
    />
  )
}

export default function Settings () {
  const [theme, setTheme] = useAtom(themeChoiceAtom)
  return (
    <Screen title='Settings'>
      <FormScroll>
        <MessagePolicy />
        <ChipChoices title='Theme' options={THEMES} value={theme} onChange={setTheme} />
        <Section title='Privacy'>
          <PageRow page='blocked' icon='ban-outline' title='Blocked users' />
          <PageRow page='remixes' icon='shuffle' title='Remixes of deleted posts' />
        </Section>
        <Section title='Account' note={`Sotto ${Constants.expoConfig.version}. No ads, no tracking. ${CREDITS}`}>
          <PageRow page='phrase' icon='key-outline' title='Recovery phrase' />
          <PageRow page='sign-out' icon='log-out-outline' title='Sign out' />
          <PageRow page='delete-account' icon='trash-outline' title='Delete account' tone='danger' />
        </Section>
      </FormScroll>
    </Screen>
  )
}
