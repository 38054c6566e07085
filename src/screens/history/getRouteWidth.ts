/** The more trips share the map, the thinner each is, so that the streets stay visible. */
export function getRouteWidth(tripCount: number): number {
  if (tripCount > 50) {
    return 1.5;
  }
  return tripCount > 5 ? 2.5 : 4.5;
}
