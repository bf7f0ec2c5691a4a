import AsyncStorage from '@react-native-async-storage/async-storage'
import { emptyProject } from '@sotto/core/edit/project'
import { deleteDraft, listDrafts, readDraft, saveDraft } from '../../../drafts/store'
import { sessionAtom, store } from '../../../state'
import { closeDraft, openDraft, save, saveFailureAtom } from '../saving'
import { applyEdit, projectAtom, undo } from '../state'

jest.mock('../../../drafts/assets', () => ({ sweepFiles: async () => {} }))
jest.mock('expo-file-system', () => require('../../../../test/phone/standIns/fileSystem'))

const shownFilter = () => store.get(projectAtom).filter
const storedFilter = async (id) => (await readDraft(id)).project.filter

function setFilter (filter) {
  applyEdit((project) => ({ ...project, filter }))
  return save()
}

beforeEach(() => store.set(sessionAtom, { userId: 'ana' }))

test('an edit that couldn’t be saved outlasts a return to the Editor, and is saved by the next try', async () => {
  const full = new Error('No space left on device')
  await openDraft('full')
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full)
  expect(await setFilter('mono')).toBe(false)
  await openDraft('full')
  expect([shownFilter(), store.get(saveFailureAtom)]).toEqual(['mono', full])
  await save()
  expect([await storedFilter('full'), store.get(saveFailureAtom)]).toEqual(['mono', null])
})

test('a change made elsewhere becomes one undo step', async () => {
  await openDraft('shared')
  await setFilter('mono')
  await saveDraft('shared', { project: { ...emptyProject(), filter: 'noir' } })
  await openDraft('shared')
  expect(shownFilter()).toBe('noir')
  undo()
  expect(shownFilter()).toBe('mono')
})

test('an edit that ends after closing is saved, unless the draft has been deleted', async () => {
  await openDraft('late')
  closeDraft('late')
  await setFilter('mono')
  expect(await storedFilter('late')).toBe('mono')
  await deleteDraft('late')
  await setFilter('noir')
  expect(await readDraft('late')).toBeNull()
})

test('one member’s edit is never saved for, or shown to, the next', async () => {
  await openDraft('private')
  store.set(sessionAtom, { userId: 'ben' })
  await setFilter('mono')
  await openDraft('private')
  expect([await listDrafts(), shownFilter()]).toEqual([[], null])
})
