// Live Activities exist only on iOS.
export function showLockScreenClock() {}
export function hideLockScreenClock() {}
