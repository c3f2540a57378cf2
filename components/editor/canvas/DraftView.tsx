import type { ReactElement } from 'react';
import { drawDraft } from '@/domain/editor/layers/drawDraft';
import type { Scene } from '@/domain/editor/layers/scene';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import { SceneView } from './SceneView';

interface DraftViewProps {
  scene: Scene;
}

/** A layer of its own, so that placing a corner does not rebuild the plan. */
export function DraftView({ scene }: DraftViewProps): ReactElement | null {
  const { project } = useOpenPlan();
  const points = useAppSelector((state) => state.editor.draft.points);
  if (points.length === 0) return null;
  return <SceneView scene={scene} primitives={drawDraft(scene, points, project)} />;
}
