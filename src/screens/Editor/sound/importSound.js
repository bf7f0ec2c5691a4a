import { isFaint, isSilent } from '@sotto/core/edit/levels'
import { addTake, trimLeadIn } from '@sotto/core/edit/operations/takes'
import { Refusal } from '@sotto/core/limits'
import { extractSound, measureSound } from '../../../device/audioFiles'
import { fileUri, keepFile, removeFile, removeFolder, writeFile } from '../../../device/files'
import { importAsset } from '../../../drafts/assets'
import { draftPath } from '../../../drafts/store'
import { newId } from '../../../utils/newId'

/** Keeps only a video's sound, so its picture and location are never uploaded. */
export async function importVideoSound (draftId, picked) {
  const folder = `${draftPath(draftId)}/${newId()}`
  try {
    await keepFile(`${folder}/video`, picked)
    const { bytes, extension } = await extractSound(`${folder}/video`)
    await writeFile(`${folder}/sound${extension}`, new Uint8Array(bytes))
    return await importSoundFile(draftId, { uri: await fileUri(`${folder}/sound${extension}`), fileName: `Sound of a video${extension}` })
  } finally {
    await removeFolder(folder)
  }
}

/** A picked audio file as a measured asset. */
export async function importSoundFile (draftId, picked) {
  const asset = await importAsset(draftId, picked)
  if (asset.type === 'video') return removeFile(asset.file).then(() => importVideoSound(draftId, picked))
  try {
    if (!asset.hasAudio) throw new Refusal('That file has no sound')
    return { ...asset, ...await measureSound(asset.file), name: asset.name.replace(/(.)\.\w+$/, '$1') }
  } catch (error) {
    await removeFile(asset.file)
    throw error
  }
}

function warningAbout (level) {
  if (isSilent(level)) return 'That take is silent. Check your microphone.'
  return isFaint(level) ? 'That take is very quiet. Try it closer to the microphone.' : null
}

/** Keeps a recording in the draft. Gives the take's `id`, the `operation` that adds it, and a `warning` if it can hardly be heard. */
export async function importTake (draftId, recording, { startMs, endMs, cueMs, replacedId }) {
  const asset = await importAsset(draftId, recording)
  // A phone's recorder doesn't say how late it started, but its file is that much shorter than its timer.
  const { delayMs = recording.durationMs - asset.durationMs } = recording
  const roomMs = Math.min(endMs - startMs, recording.durationMs - cueMs)
  const trim = trimLeadIn({ cueMs, delayMs, fileMs: asset.durationMs, roomMs })
  // A take that can't be measured is still worth more than its waveform.
  const level = await measureSound(asset.file, trim).catch(() => ({}))
  const take = { id: newId(), asset: { ...asset, ...level }, atMs: startMs, replacedId, ...trim }
  return { id: take.id, operation: (project) => addTake(project, take), warning: warningAbout(level) }
}
