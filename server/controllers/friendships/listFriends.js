import sql from 'sql-template-tag'
import { friendIdsOf } from '../../access/people.js'
import { contains, searchText } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { CARD_COLUMNS, peoplePageQuery, readPeoplePage } from '../users/_present.js'

export default operation({
  route: 'GET /friends',
  query: peoplePageQuery.extend({ search: searchText.default('') }),
  run: ({ db, userId, query: { search, cursor } }) => readPeoplePage(db, sql`
    select ${CARD_COLUMNS} from users person
    where person.id = any(array(${friendIdsOf(userId)}))
      and (${contains(sql`'@' || person.handle`, search)} or ${contains(sql`person.display_name`, search)})`, cursor)
})
