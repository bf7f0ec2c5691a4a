export default async function eraseFiles ({ media, payload }) {
  for (const key of payload.keys) await media.erase(key)
}
