import { FULL_TURN, getPolarPoint, type Point } from '../geometry';
import { getItem } from '../get-item';

const ITERATION_COUNT = 30;

/** An edge between two vertex indexes, with the length that it should have. */
export interface WeightedEdge {
  from: number;
  to: number;
  length: number;
}

/** Floyd-Warshall. Thread allows 32 routers in a partition, so the cubic cost stays small. */
function findShortestDistances(vertexCount: number, edges: readonly WeightedEdge[]): number[][] {
  const distances = Array.from({ length: vertexCount }, (_, index) =>
    new Array<number>(vertexCount).fill(Infinity).fill(0, index, index + 1),
  );
  for (const { from, to, length } of edges) {
    getItem(distances, from)[to] = length;
    getItem(distances, to)[from] = length;
  }
  distances.forEach((viaRow, via) => {
    distances.forEach((row) => {
      const distanceToVia = getItem(row, via);
      if (distanceToVia === Infinity) return;
      for (let target = 0; target < vertexCount; target++) {
        const distance = distanceToVia + (viaRow[target] as number);
        if (distance < (row[target] as number)) row[target] = distance;
      }
    });
  });
  return distances;
}

function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Each axis is the difference of the distances to two distant pivots, which avoids a folded start. */
function createInitialPoints(distances: readonly number[][]): Point[] {
  const top = getItem(distances, findMaxIndex(getItem(distances, 0)));
  const bottom = getItem(distances, findMaxIndex(top));
  const nearestPivot = top.map((distance, index) => Math.min(distance, getItem(bottom, index)));
  const left = getItem(distances, findMaxIndex(nearestPivot));
  const right = getItem(
    distances,
    findMaxIndex(nearestPivot.map((distance, index) => Math.min(distance, getItem(left, index)))),
  );
  return distances.map((_, index) => {
    const x = (getItem(left, index) - getItem(right, index)) / 2;
    const y = (getItem(top, index) - getItem(bottom, index)) / 2;
    // The offset separates vertices that have the same distances to every pivot.
    return getPolarPoint({ x, y }, 1, (FULL_TURN * index) / distances.length);
  });
}

/** Moves `point` to the weighted mean of the positions at which each other point would have it. */
function relaxPoint(point: Point, points: readonly Point[], targetDistances: number[]): void {
  let sumX = 0;
  let sumY = 0;
  let weightSum = 0;
  for (let index = 0; index < points.length; index++) {
    const other = points[index] as Point;
    if (other === point) continue;
    const targetDistance = targetDistances[index] as number;
    const deltaX = point.x - other.x;
    const deltaY = point.y - other.y;
    const ratio = targetDistance / (Math.sqrt(deltaX * deltaX + deltaY * deltaY) || 1);
    const weight = 1 / (targetDistance * targetDistance);
    sumX += weight * (other.x + deltaX * ratio);
    sumY += weight * (other.y + deltaY * ratio);
    weightSum += weight;
  }
  point.x = sumX / weightSum;
  point.y = sumY / weightSum;
}

/** Stress majorization of a connected graph: distances on the map approach shortest-path distances. */
export function placeByStress(vertexCount: number, edges: readonly WeightedEdge[]): Point[] {
  if (vertexCount === 1) return [{ x: 0, y: 0 }];
  const distances = findShortestDistances(vertexCount, edges);
  const points = createInitialPoints(distances);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    points.forEach((point, index) => relaxPoint(point, points, getItem(distances, index)));
  }
  return points;
}
