import { addScreenOffset } from './mercator';
import { createPanDetector } from './panDetector';

/** Feeds ten frames of a gesture, and returns whether any was reported as a pan. */
function isPan({ pointsPerFrame, zoomPerFrame }) {
  const detectPan = createPanDetector();
  const cameras = Array.from({ length: 11 }, (_, index) => ({
    center: addScreenOffset({ lat: 52.37, lon: 4.89 }, { x: index * pointsPerFrame, y: 0 }, 15),
    zoom: 15 + index * zoomPerFrame,
  }));
  return cameras.slice(1).some((camera, index) => detectPan(cameras[index], camera, true));
}

test('a slow drag is a pan', () => {
  expect(isPan({ pointsPerFrame: 2, zoomPerFrame: 0 })).toBe(true);
});

test('a pinch that also moves the centre is not a pan', () => {
  expect(isPan({ pointsPerFrame: 20, zoomPerFrame: 0.05 })).toBe(false);
});
