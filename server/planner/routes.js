export async function plannerRoutes() {}
