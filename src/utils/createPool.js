/** Holds one resource for each item in use. `keep(items, field)` opens those that are new, by that field, and closes the rest. */
export function createPool (open, close) {
  const held = new Map()

  function keep (items, field) {
    for (const [name, resource] of held) {
      if (items.some((item) => item[field] === name)) continue
      held.delete(name)
      close(resource)
    }
    for (const item of items) {
      if (!held.has(item[field])) held.set(item[field], open(item))
    }
  }

  return { keep, get: (name) => held.get(name) }
}
