import { FPS } from '@sotto/core/edit/format'
import { useEffect } from 'react'
import { store } from '../../../state'
import { deleteSelection, splitAtPlayhead, stepFrames, togglePlay } from '../commands'
import { redo, select, sheetAtom, undo } from '../state'
import { ZOOM_STEP, zoomBy } from '../timeline/view'

const TEXT_FIELDS = 'textarea, input:not([type=checkbox])'

const WITH_CONTROL = { z: ({ shiftKey }) => shiftKey ? redo() : undo(), y: redo }

const ANYWHERE = {
  ' ': ({ repeat }) => repeat || togglePlay(),
  arrowleft: ({ shiftKey }) => stepFrames(shiftKey ? -FPS : -1),
  arrowright: ({ shiftKey }) => stepFrames(shiftKey ? FPS : 1),
  home: () => stepFrames(-Infinity),
  end: () => stepFrames(Infinity)
}

const ON_THE_TIMELINE = {
  ...ANYWHERE,
  delete: deleteSelection,
  backspace: deleteSelection,
  escape: () => select(null),
  s: splitAtPlayhead,
  '+': () => zoomBy(ZOOM_STEP),
  '=': () => zoomBy(ZOOM_STEP),
  '-': () => zoomBy(1 / ZOOM_STEP)
}

function commandFor ({ key, ctrlKey, metaKey, altKey }) {
  if (altKey) return undefined
  const plainKeys = store.get(sheetAtom) ? ANYWHERE : ON_THE_TIMELINE
  return (ctrlKey || metaKey ? WITH_CONTROL : plainKeys)[key.toLowerCase()]
}

// A control that was reached with Tab keeps Space and the arrows. One that merely stayed focused after a click doesn't.
function belongsToControl ({ key, target }, isTabbing) {
  if (target.closest(TEXT_FIELDS) || document.querySelector('[aria-modal=true]')) return true
  return isTabbing && (key === ' ' || (key.startsWith('Arrow') && Boolean(store.get(sheetAtom))))
}

export function useShortcuts (isActive) {
  useEffect(() => {
    if (!isActive) return
    let isTabbing = false
    function onKey (event) {
      isTabbing ||= event.key === 'Tab'
      const command = !belongsToControl(event, isTabbing) && commandFor(event)
      if (!command) return
      event.preventDefault()
      event.stopPropagation()
      command(event)
    }
    const listening = new AbortController()
    const options = { capture: true, signal: listening.signal }
    window.addEventListener('keydown', onKey, options)
    window.addEventListener('pointerdown', () => { isTabbing = false }, options)
    return () => listening.abort()
  }, [isActive])
}
