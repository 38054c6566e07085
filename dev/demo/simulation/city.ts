import { BASES, DELIVERY_AREA } from '../sites';
import { toPoint } from './plane';
import { createRandom } from './random';
import { loadRoads } from './roads';

export type City = ReturnType<typeof loadCity>;

const CUSTOMER_COUNT = 70;

/** Returns the roads, and the customers that have a route to and from the depot. */
export function loadCity() {
  const roads = loadRoads();
  const depot = roads.findNearestNode(toPoint(BASES.westTownDepot));
  const random = createRandom('customers');
  const { south, north, west, east } = DELIVERY_AREA;
  const customers = Array.from({ length: CUSTOMER_COUNT }, () =>
    roads.findNearestNode(
      toPoint({
        lat: random.getNumber(south, north),
        lon: random.getNumber(west, east),
      }),
    ),
  ).filter(
    customer =>
      roads.findRoute(depot, customer).length > 0 &&
      roads.findRoute(customer, depot).length > 0,
  );
  return { ...roads, customers };
}
