/** Each topic's icon and gradient. Every colour carries white text at 4.5:1. */
const TOPIC_LOOKS = {
  trends: { icon: 'flame', colors: ['#C93A56', '#7C1F4E'] },
  food: { icon: 'restaurant', colors: ['#B85410', '#83290F'] },
  cars: { icon: 'car-sport', colors: ['#4A5F86', '#222B45'] },
  sports: { icon: 'basketball', colors: ['#177D6B', '#0D4A50'] },
  athletes: { icon: 'medal', colors: ['#96690A', '#63400B'] },
  movies: { icon: 'film', colors: ['#7348B8', '#3B2470'] },
  brands: { icon: 'pricetags', colors: ['#6B6165', '#2F292B'] },
  music: { icon: 'musical-notes', colors: ['#A93A92', '#5B2270'] },
  travel: { icon: 'airplane', colors: ['#1F72B3', '#173F78'] },
  nature: { icon: 'leaf', colors: ['#437D2E', '#1E4A2B'] }
}

export const topicLook = (slug) => TOPIC_LOOKS[slug] ?? TOPIC_LOOKS.trends
