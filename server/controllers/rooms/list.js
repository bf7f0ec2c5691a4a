import sql from 'sql-template-tag'
import * as z from 'zod'
import { canFindRoom, canPostInRoom } from '../../access/rooms.js'
import { contains, olderThan, pageLimit, pageQuery, searchText, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { presentRoom, roomColumns } from './_present.js'

const seatedAs = (userId, statuses) => sql`select room_id from room_members where user_id = ${userId} and status = any(${statuses})`

const followedBy = (userId) => sql`
  select room_id from room_follows join rooms on rooms.id = room_id where user_id = ${userId} and rooms.visibility = 'public'`

const OWN_ROOMS = {
  all: (userId) => sql`room.id = any(array(${seatedAs(userId, ['active', 'invited', 'requested'])} union ${followedBy(userId)}))`,
  invited: (userId) => sql`room.id = any(array(${seatedAs(userId, ['invited'])}))`,
  postable: (userId) => sql`room.id = any(array(${seatedAs(userId, ['active'])})) and ${canPostInRoom(userId, sql`room.id`)}`
}

const NEWEST_FIRST = sql`order by room.created_at desc, room.id desc`

const isPublicMatch = (search) =>
  sql`room.visibility = 'public' and (${contains(sql`room.name`, search)} or ${contains(sql`room.description`, search)})`

export default operation({
  route: 'GET /rooms',
  query: pageQuery.extend({ search: searchText.optional(), only: z.enum(Object.keys(OWN_ROOMS)).default('all') }),
  async run ({ db, userId, query: { search, only, cursor } }) {
    const isOlder = olderThan(cursor, 'room.created_at, room.id')
    async function pageAmong (rooms, isWanted = sql`true`) {
      const { items, next } = toPage(await db.rows(sql`
        select ${roomColumns(userId)} from (${rooms}) room where ${isWanted} and ${canFindRoom(userId)} ${NEWEST_FIRST} ${pageLimit}`))
      return { items: items.map(presentRoom), next }
    }
    const roomsWhere = (condition) => sql`select * from rooms room where ${condition} and ${isOlder}`
    if (search === undefined) return pageAmong(roomsWhere(OWN_ROOMS[only](userId)))

    // A common word fills a page from the newest rooms. A rare one is looked up by its trigrams, which `offset 0` insists on.
    const recent = await pageAmong(sql`${roomsWhere(sql`visibility = 'public'`)} ${NEWEST_FIRST} limit 500`, isPublicMatch(search))
    return recent.next ? recent : pageAmong(sql`${roomsWhere(isPublicMatch(search))} offset 0`)
  }
})
