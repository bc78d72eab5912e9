import type {LatLon, TrackPoint} from '@types';

export const MAX_MAP_POINT_COUNT = 20_000;

/** Collects a line for display: about `maxPointCount` points at most, and each segment's ends. */
export function createLineDecimator(maxPointCount: number) {
  let segments: LatLon[][] = [];
  let stride = 1;
  let pointCount = 0;

  function halveResolution(): void {
    stride *= 2;
    segments = segments.map(segment =>
      segment.filter((_, index) => index % 2 === 0 || index === segment.length - 1),
    );
  }

  return {
    addPoint(point: TrackPoint): void {
      if (point.isSegmentStart || segments.length === 0) {
        segments.push([]);
      }
      const segment = segments[segments.length - 1];
      // A point off the stride stays only while it is the end of its segment.
      if (segment.length > 1 && pointCount % stride !== 0) {
        segment.pop();
      }
      segment.push(point);
      pointCount++;
      if (pointCount === maxPointCount * stride) {
        halveResolution();
      }
    },
    getSegments: () => segments,
  };
}
