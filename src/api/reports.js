import { api } from './client'

export const sendReport = (report) => api.post('/reports', report)
