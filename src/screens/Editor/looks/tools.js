export const lookTools = () => []

export const lookActions = { effects: () => [], overlays: () => [] }
