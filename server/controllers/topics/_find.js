import sql from 'sql-template-tag'
import * as z from 'zod'
import { found } from '../../errors.js'

export const topicParams = z.object({ slug: z.string().toLowerCase().regex(/^[a-z0-9-]+$/) })

export const topicIdOf = async (db, slug) => found(await db.row(sql`select id from topics where slug = ${slug}`)).id
