export const RADIUS = { control: 12, card: 16, tile: 20, round: 999 }

export const FONT = { regular: 'Figtree-Regular', semibold: 'Figtree-SemiBold' }

export const TYPE = {
  title: { fontFamily: FONT.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 }
}
