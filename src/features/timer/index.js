export const TimerHost = () => null;
