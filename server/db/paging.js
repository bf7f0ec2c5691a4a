import { TEXT_LIMITS } from '@sotto/core/limits'
import { boundedText } from '@sotto/core/text'
import sql, { raw } from 'sql-template-tag'
import * as z from 'zod'

export const PAGE_SIZE = 24

const BAD_CURSOR = 'That page is not valid'

const cursor = z.string()
  .transform((text) => Buffer.from(text, 'base64url').toString().split(' '))
  .pipe(z.tuple([z.iso.datetime(BAD_CURSOR).regex(/^[1-9]/, BAD_CURSOR), z.uuid(BAD_CURSOR)], BAD_CURSOR))

export const pageQuery = z.object({ cursor: cursor.optional() })

/** The condition for rows after a cursor in newest-first order. `columns` names the time and the id. */
export const olderThan = (position, columns) =>
  position ? sql`(${raw(columns)}) < (${position[0]}::timestamptz, ${position[1]}::uuid)` : sql`true`

/** One row more than a page, which tells `toPage` whether another follows. */
export const pageLimit = raw(`limit ${PAGE_SIZE + 1}`)

export const cursorAfter = ([time, id]) => Buffer.from(`${time.toISOString()} ${id}`).toString('base64url')

export function toPage (rows, positionOf = (row) => [row.createdAt, row.id]) {
  const items = rows.slice(0, PAGE_SIZE)
  return { items, next: rows.length > PAGE_SIZE ? cursorAfter(positionOf(items.at(-1))) : null }
}

export const searchText = boundedText(TEXT_LIMITS.search)

/** Ignores case, and gives no character a special meaning. */
export const contains = (column, text) => sql`lower(${column}) like lower(${`%${text.replace(/[\\%_]/g, '\\$&')}%`})`
