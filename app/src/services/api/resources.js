/** The public resource list. */
export function createResourcesApi(http) {
  return { getResources: () => http.get("/resources") };
}
