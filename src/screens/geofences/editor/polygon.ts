import type { Coordinate } from '../../../platform/map';
import { getLength, type PlanePoint, projectToPlane } from '../shape';

type Side = [PlanePoint, PlanePoint];

function listSides(points: PlanePoint[]): Side[] {
  return points.map((point, index) => [
    point,
    points[(index + 1) % points.length] ?? point,
  ]);
}

/** The sign tells on which side of the line `point` lies. */
function getOrientation([start, end]: Side, point: PlanePoint): number {
  return Math.sign(
    (end.x - start.x) * (point.y - start.y) -
      (end.y - start.y) * (point.x - start.x),
  );
}

function isSeparatedBy([start, end]: Side, line: Side): boolean {
  return getOrientation(line, start) * getOrientation(line, end) < 0;
}

export function hasCrossingSides(corners: Coordinate[]): boolean {
  const sides = listSides(projectToPlane(corners));
  return sides.some((side, index) =>
    sides
      .slice(index + 2)
      .some(other => isSeparatedBy(side, other) && isSeparatedBy(other, side)),
  );
}

/** Inserts `corner` into the side where it lengthens the outline least. */
export function insertCorner(
  corners: Coordinate[],
  corner: Coordinate,
): Coordinate[] {
  const [point = { x: 0, y: 0 }, ...points] = projectToPlane([
    corner,
    ...corners,
  ]);
  const detours = listSides(points).map(
    ([start, end]) =>
      getLength(start, point) + getLength(point, end) - getLength(start, end),
  );
  const index = detours.indexOf(Math.min(...detours)) + 1;
  return [...corners.slice(0, index), corner, ...corners.slice(index)];
}

/** Continues the outline with `corner`, or inserts it where that would cross a side. */
export function appendCorner(
  corners: Coordinate[],
  corner: Coordinate,
): Coordinate[] {
  const appended = [...corners, corner];
  return hasCrossingSides(appended) ? insertCorner(corners, corner) : appended;
}
