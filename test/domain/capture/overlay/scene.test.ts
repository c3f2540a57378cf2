import { createFloorPoint, createFrame } from '@/dev/simulator/scriptedFrames';
import { createLabeledEdge, projectScene } from '@/domain/capture/overlay/scene';
import { matchCloseTo } from '@/test/support/matchers';

/** Projects an edge that starts behind the camera, passes below it and ends at the reticle. */
function projectEdgeBelowCamera() {
  const end = createFloorPoint(4000, 1500);
  const scene = {
    markers: [],
    liveEdges: [],
    edges: [createLabeledEdge(createFloorPoint(0, 1500), end)],
  };
  const { viewProjectionMatrix } = createFrame(end);
  return projectScene(scene, viewProjectionMatrix, { width: 400, height: 1000 }).edges[0];
}

it('draws an edge from the bottom of the view up to the reticle', () => {
  expect(projectEdgeBelowCamera()).toEqual(matchCloseTo({ lengthPt: 500, angleRad: -Math.PI / 2 }));
});

it('centers its label on the part above the bottom panel', () => {
  expect(projectEdgeBelowCamera().labelCenter).toEqual(matchCloseTo({ x: 200, y: 580 }));
});
