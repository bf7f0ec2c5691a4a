import { pagedQuery } from './client'

export const remixableQuery = pagedQuery(['posts', 'remixable'], '/remixable')
