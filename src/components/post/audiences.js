export const AUDIENCE_LOOKS = {
  public: { title: 'Public', icon: 'earth' },
  friends: { title: 'Friends', icon: 'people' },
  circle: { title: 'Circle', icon: 'lock-closed' },
  room: { title: 'Room', icon: 'people-circle' }
}
