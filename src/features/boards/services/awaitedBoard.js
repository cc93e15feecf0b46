// The board that a visitor was looking at, to return to once they have signed in.
let awaited = null;

export function awaitBoard(shareId) {
  awaited = shareId;
}

export function takeAwaitedBoard() {
  const shareId = awaited;
  awaited = null;
  return shareId;
}
