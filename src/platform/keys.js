export const HAS_KEYS = false;

/** React Native reports no key presses outside a text field. */
export const listenForKeys = () => () => {};

/** Props that let a view with a tap gesture be pressed without touching it: by a screen reader or a switch. */
export const pressableWithoutTouch = (onPress) => ({
  accessible: true,
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: onPress,
});
