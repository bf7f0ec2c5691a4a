import { useReducer } from 'react'

const toggled = (ids, { id }) => ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]

/** The ids picked so far, and a function that picks or unpicks a thing. */
export const usePickedIds = () => useReducer(toggled, [])
