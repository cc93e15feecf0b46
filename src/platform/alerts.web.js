// A page can't schedule notifications. A hidden tab keeps its timers, so it goes on beeping instead.
export const MOST_ALERTS = 0;
export function planAlerts() {}
export function cancelAlerts() {}
export function dismissAlerts() {}
