export async function shareRoutes() {}
