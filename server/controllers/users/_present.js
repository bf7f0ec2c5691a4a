import sql from 'sql-template-tag'

/** A member as they appear beside something they made. */
export const memberCard = (id) => sql`(
  select json_build_object('id', card.id, 'handle', card.handle, 'displayName', card.display_name, 'avatarKey', card.avatar_key)
  from users card where card.id = ${id})`
