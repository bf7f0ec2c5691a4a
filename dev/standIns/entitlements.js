import { defineEntitlements } from '../../src/entitlements.js'

export const entitlements = defineEntitlements({ getStatus: async () => 'none', purchase: async () => 'none' })
