// A browser tells only its language, and US English is used all over the world, so it suggests nothing.
export const regionalPreferences = () => ({});
