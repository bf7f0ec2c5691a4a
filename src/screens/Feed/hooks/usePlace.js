import { clamp } from '@sotto/core/numbers'
import { useScrollToTop } from 'expo-router'
import { useEffect, useRef, useState } from 'react'

/**
 * Which post is in view. Further down, the reader keeps their post when others arrive above it;
 * at the top they get the newest, and that is where posting takes them.
 */
export function usePlace ({ posts, height, newestEntryId }) {
  const list = useRef()
  const scrolledTo = useRef()
  const [reading, setReading] = useState({ index: 0 })
  const found = posts.findIndex((post) => post.id === reading.id)
  const index = found < 0 ? clamp(posts.length - 1, 0, reading.index) : found
  const spotAt = (position) => `${position}/${height}/${posts[position]?.id}`
  const spot = spotAt(index)

  useScrollToTop(list)
  useEffect(() => { if (newestEntryId) setReading({ index: 0 }) }, [newestEntryId])
  useEffect(() => {
    if (scrolledTo.current !== spot) list.current?.scrollToOffset({ offset: index * height, animated: false })
    scrolledTo.current = spot
  }, [spot, index, height])

  function onScroll ({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const nearest = clamp(Math.round(contentOffset.y / height), 0, posts.length - 1)
    if (!layoutMeasurement.height || nearest < 0 || nearest === index) return
    scrolledTo.current = spotAt(nearest)
    setReading({ index: nearest, id: nearest > 0 ? posts[nearest].id : undefined })
  }

  return { list, index, onScroll, goToTop: () => setReading({ index: 0 }) }
}
