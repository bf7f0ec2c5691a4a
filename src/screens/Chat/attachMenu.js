import { getDocumentAsync } from 'expo-document-picker'
import { pickFromLibrary } from '../../device/library'
import { sendAttachment } from '../../outbox/messages'
import { ATTACHMENT_NOUNS } from '../../utils/chatWords'
import { openMenu } from '../../utils/dialogs'
import { notifyFailure } from '../../utils/notify'

const pickMedia = () => pickFromLibrary({ several: true })

function describeMedia ({ type: pickedType, fileName, fileSize, width, height }) {
  const type = pickedType === 'video' ? 'video' : 'image'
  return { type, name: fileName ?? ATTACHMENT_NOUNS[type], sizeBytes: fileSize, width, height }
}

const pickDocuments = async () => (await getDocumentAsync({ multiple: true, base64: false })).assets ?? []

const describeDocument = ({ name, size }) => ({ type: 'file', name, sizeBytes: size })

export function openAttachMenu (conversationId) {
  async function sendPicked (pick, describe) {
    for (const picked of await pick()) await sendAttachment(conversationId, picked, describe(picked)).catch(notifyFailure)
  }
  openMenu({
    title: 'Attach',
    choices: [
      { label: 'Photo or video', icon: 'images-outline', onPress: () => sendPicked(pickMedia, describeMedia).catch(notifyFailure) },
      { label: 'Document', icon: 'document-outline', onPress: () => sendPicked(pickDocuments, describeDocument).catch(notifyFailure) }
    ]
  })
}
