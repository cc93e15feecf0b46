/** Where the server's return page sends a phone's browser, so that the app gets Google's answer. */
export const GOOGLE_RETURN_LINK = 'workouttimerlog://google';
