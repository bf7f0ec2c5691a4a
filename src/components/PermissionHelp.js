import { useState } from 'react'
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native'
import Button from './ui/Button'
import IconDisc from './ui/IconDisc'
import Text from './ui/Text'

const SUBJECTS = {
  camera: { icon: 'videocam-off-outline', name: 'Camera', reason: 'Sotto needs the camera to take photos and record clips.' },
  microphone: { icon: 'mic-off-outline', name: 'Microphone', reason: 'Sotto needs the microphone to record your voice.' },
  library: { icon: 'images-outline', name: 'Photos', reason: 'Sotto needs your library to add the photos and videos you pick.' }
}

/** Says why a denied permission is needed, and how to grant it. */
export default function PermissionHelp ({ subject, onRetry }) {
  const { icon, name, reason } = SUBJECTS[subject]
  const [showsSteps, setShowsSteps] = useState(false)
  // A page can't open the browser's settings, so there the button shows the way to them.
  const openSettings = () => Platform.OS === 'web' ? setShowsSteps(true) : Linking.openSettings()
  return (
    <ScrollView contentContainerStyle={styles.help}>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <Text role='heading' aria-level={2} variant='strong' style={styles.centred}>{name} access is off</Text>
        <Text aria-live='polite' variant='detail' tone={showsSteps ? 'text' : 'muted'} style={styles.centred}>
          {showsSteps
            ? `Select the icon at the start of your browser’s address bar, allow ${name} for this site, then try again.`
            : `${reason} You can allow it in your settings.`}
        </Text>
      </View>
      <View style={styles.actions}>
        {!showsSteps && <Button isCompact title='Open settings' onPress={openSettings} />}
        <Button isCompact kind='tinted' title='Try again' onPress={() => onRetry()} />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  help: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 8 },
  words: { gap: 4, maxWidth: 340 },
  centred: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12 }
})
