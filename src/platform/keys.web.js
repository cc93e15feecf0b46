export const HAS_KEYS = true;

const KEYS_OF_CONTROLS = [' ', 'enter'];

/** Calls `onKey` with each lower-cased key that nothing on the page has a use for. It returns whether it had one. */
export function listenForKeys(onKey) {
  function listener(event) {
    const key = event.key?.toLowerCase();
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal="true"]') || event.target.closest?.('input, textarea')) return;
    // A control that was reached with Tab keeps its own keys. One that was merely clicked does not.
    if (KEYS_OF_CONTROLS.includes(key) && event.target === tabbedTo) return;
    if (!onKey(key)) return;
    event.preventDefault();
    event.stopPropagation();
  }
  let tabbedTo = null;
  const onFocus = ({ target }) => (tabbedTo = target.matches?.(':focus-visible') ? target : null);
  window.addEventListener('keydown', listener, true);
  window.addEventListener('focusin', onFocus);
  return () => {
    window.removeEventListener('keydown', listener, true);
    window.removeEventListener('focusin', onFocus);
  };
}

/** A click with no pointer behind it comes from the keyboard or a screen reader, and no gesture sees it. */
export const pressableWithoutTouch = (onPress) => ({
  onClick: (event) => event.detail === 0 && onPress(),
});
