// A browser's pickers and recorders make no copies.
export async function erasePickedCopies () {}
