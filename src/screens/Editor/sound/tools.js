export const soundTools = () => []

export const soundActions = { music: () => [], takes: () => [] }
