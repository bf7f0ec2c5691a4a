/** The media key or post id that a clip or its partner shows. */
export const sourceIdOf = (part) => part.mediaKey ?? part.sourcePostId

export const musicIdOf = (edit) => edit.musicTrackId ?? edit.musicKey ?? edit.musicPostId

export const partsOf = (clip) => clip.partner ? [clip, clip.partner] : [clip]

const distinct = (ids) => [...new Set(ids.filter(Boolean))]

export const sourcePostIdsOf = (edit) =>
  distinct([...edit.clips.flatMap(partsOf).map((part) => part.sourcePostId), edit.musicPostId])

/** The same edit with each upload's key passed through `swap`. */
export function mapUploadKeys (edit, swap) {
  const swapIn = (field) => (item) => item?.[field] ? { ...item, [field]: swap(item[field]) } : item
  const swapMedia = swapIn('mediaKey')
  return {
    ...swapIn('musicKey')(edit),
    clips: edit.clips.map((clip) => ({ ...swapMedia(clip), partner: swapMedia(clip.partner) })),
    background: edit.background?.type === 'image' ? swapIn('value')(edit.background) : edit.background,
    overlays: edit.overlays.map(swapIn('imageKey')),
    voiceovers: edit.voiceovers.map(swapMedia)
  }
}

export function uploadKeysOf (edit) {
  const keys = []
  mapUploadKeys(edit, (key) => keys.push(key))
  return distinct(keys)
}
