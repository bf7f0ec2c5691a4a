const WHO = {
  public: 'Everyone on Sotto can see this',
  friends: 'Only you and your friends can see this',
  circle: 'Only you and this circle can see this',
  room: 'Anyone who can view this room’s media can see this'
}

/** The sources that hold a remix back: other people's posts that aren't public, and any post that is itself held back by one. */
export const limitingSources = (sources, myId) =>
  sources.filter((source) => source.hasPrivateLimit || (source.authorId !== myId && source.audience !== 'public'))

/** One sentence on who will see a post. */
export function audienceSentence (audience, limits) {
  const owners = [...new Set(limits.map(({ author }) => `@${author.handle}'s`))]
  if (!owners.length) return WHO[audience]
  return `Only people who can also see ${owners.join(' and ')} ${limits.length > 1 ? 'originals' : 'original'}`
}
