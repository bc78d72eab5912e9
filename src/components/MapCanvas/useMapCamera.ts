import {useMemo, useState} from 'react';

import {
  type CameraTarget,
  CAPITAL_VIEWPORT,
  resolveCamera,
  type ViewSize,
} from '@domain/MapStyle/camera';
import type {MapInsets} from '@services';

/** Keeps `target` framed as the size and insets change, until `releaseTarget` is called. */
export function useMapCamera(
  target: CameraTarget | undefined,
  size: ViewSize,
  insets: MapInsets,
  creditHeight: number,
) {
  const {width, height} = size;
  const {top, right, bottom, left} = insets;
  const [releasedTarget, setReleasedTarget] = useState<CameraTarget>();
  const activeTarget = target === releasedTarget ? undefined : target;

  const activeCamera = useMemo(
    () =>
      activeTarget &&
      resolveCamera(activeTarget, {width, height}, {top, right, bottom, left}, creditHeight),
    [activeTarget, width, height, top, right, bottom, left, creditHeight],
  );
  const [camera, setCamera] = useState(
    activeCamera ?? resolveCamera(CAPITAL_VIEWPORT, size, insets),
  );
  if (activeCamera && activeCamera !== camera) {
    setCamera(activeCamera);
  }

  return {camera, releaseTarget: () => setReleasedTarget(target)};
}
