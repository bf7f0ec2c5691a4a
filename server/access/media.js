import sql from 'sql-template-tag'
import { canReadMessageMedia } from './chats.js'
import { canSeeMember } from './people.js'
import { canSeePost } from './posts.js'
import { canSeeRoomMedia } from './rooms.js'

/** A key proves nothing: a file, as the row `media`, has the audience of the one thing it is attached to. */
export const canReadMedia = (viewer) => sql`
  case coalesce(media.attached_type, 'edit')
    when 'edit' then media.owner_id = ${viewer}
    when 'post' then (select ${canSeePost(viewer)} from posts post where post.id = media.attached_id)
    when 'avatar' then ${canSeeMember(viewer, sql`media.attached_id`)}
    when 'room_media' then (select ${canSeeRoomMedia(viewer)} from room_media item where item.id = media.attached_id)
    when 'message' then ${canReadMessageMedia(viewer, sql`media.attached_id`)}
    when 'track' then true
    else false
  end`
