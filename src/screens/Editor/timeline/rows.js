import { EFFECTS } from '@sotto/core/edit/effects'
import { spanOf } from '@sotto/core/edit/spans'
import { TOUCH_TARGET } from '../../../consts'
import { boxOf } from './sizes'

const overlaysOf = (type) => ({ overlays }) => overlays.filter((overlay) => overlay.type === type)

const ITEM_LANES = [
  {
    name: 'Music',
    list: 'music',
    color: 'music',
    icon: 'musical-notes',
    itemsOf: ({ music }) => music ? [{ ...music, id: 'music' }] : [],
    titleOf: (music, { assets }) => assets[music.assetId].name
  },
  {
    name: 'Voiceover',
    list: 'takes',
    color: 'takes',
    icon: 'mic',
    itemsOf: ({ takes }) => takes,
    titleOf: (take, { takes }) => `Take ${takes.indexOf(take) + 1}`
  },
  { name: 'Text', list: 'overlays', color: 'text', icon: 'text', itemsOf: overlaysOf('text'), titleOf: (text) => text.content },
  {
    name: 'Sticker',
    list: 'overlays',
    color: 'sticker',
    icon: 'happy',
    itemsOf: overlaysOf('sticker'),
    titleOf: (sticker) => sticker.content
  },
  {
    name: 'Effect',
    list: 'effects',
    color: 'effects',
    icon: 'sparkles',
    itemsOf: ({ effects }) => effects,
    titleOf: (effect) => EFFECTS[effect.type].label
  }
]

/** An item's target is never narrower than a thumb, however short the item. */
export function targetOf ({ left, width }) {
  const targetWidth = Math.max(width, TOUCH_TARGET)
  return { left: left - (targetWidth - width) / 2, width: targetWidth }
}

function stack (project, lane, scale) {
  const entries = lane.itemsOf(project).map((item) => {
    const span = spanOf(project, { list: lane.list, id: item.id })
    return { id: item.id, title: lane.titleOf(item, project), ...targetOf(boxOf(span, scale)) }
  })
  const rows = []
  for (const entry of entries.sort((one, other) => one.left - other.left)) {
    const row = rows.find((taken) => taken.at(-1).left + taken.at(-1).width <= entry.left + 1)
    if (row) row.push(entry)
    else rows.push([entry])
  }
  return rows.map((row) => ({ lane, entries: row }))
}

/** The rows under the filmstrip: one for each lane in use, and more where its items would cover each other. */
export const rowsOf = (project, scale) => ITEM_LANES.flatMap((lane) => stack(project, lane, scale))
