import { expandBounds, type Bounds } from '@/domain/geometry/bounds';

/** An axis-aligned cuboid: a footprint in plan millimetres, and heights above the floor. */
export interface Box extends Bounds {
  bottomMm: number;
  topMm: number;
  color: string;
}

export interface Furniture {
  name: string;
  /** In paint order, for a camera above the item and in front of it. */
  boxes: Box[];
  /** The box whose top face the tracker detects as a horizontal plane. */
  planeBox: Box | null;
}

const DARK_WOOD_COLOR = '#5B4330';
const LINEN_COLOR = '#F3EFE7';
const CUSHION_COLOR = '#E0A94F';

function createBox(footprint: Bounds, bottomMm: number, topMm: number, color: string): Box {
  return { ...footprint, bottomMm, topMm, color };
}

export function createTable(footprint: Bounds, heightMm: number, color: string): Furniture {
  const { minX, minY, maxX, maxY } = expandBounds(footprint, -50);
  const top = createBox(footprint, heightMm - 35, heightMm, color);
  const legs = [minX, maxX].flatMap((x) =>
    [minY, maxY].map((y) => {
      const legFootprint = expandBounds({ minX: x, minY: y, maxX: x, maxY: y }, 20);
      return createBox(legFootprint, 0, top.bottomMm, DARK_WOOD_COLOR);
    }),
  );
  return { name: 'table', boxes: [...legs, top], planeBox: top };
}

/** The drawers face +y. */
export function createCabinet(footprint: Bounds, heightMm: number, color: string): Furniture {
  const body = createBox(expandBounds(footprint, -20), 0, heightMm - 30, color);
  const top = createBox(footprint, body.topMm, heightMm, LINEN_COLOR);
  const front = { minX: body.minX + 30, minY: body.maxY, maxX: body.maxX - 30, maxY: top.maxY };
  const drawerPitchMm = (body.topMm - 60) / 3;
  const drawers = [0, 1, 2].map((drawerIndex) => {
    const bottomMm = 60 + drawerIndex * drawerPitchMm;
    return createBox(front, bottomMm, bottomMm + drawerPitchMm - 30, color);
  });
  return { name: 'cabinet', boxes: [body, ...drawers, top], planeBox: top };
}

/** The seat faces +x. */
export function createSofa(footprint: Bounds, color: string): Furniture {
  const seat = { ...footprint, minX: footprint.minX + 200 };
  const cushions = [seat.minY + 80, seat.maxY - 460].map((minY) => {
    const cushion = { minX: seat.minX, minY, maxX: seat.minX + 120, maxY: minY + 380 };
    return createBox(cushion, 420, 720, CUSHION_COLOR);
  });
  const boxes = [
    createBox(expandBounds(footprint, -50), 0, 100, DARK_WOOD_COLOR),
    createBox({ ...footprint, maxX: seat.minX }, 100, 800, color),
    createBox(seat, 100, 420, color),
    ...cushions,
  ];
  return { name: 'sofa', boxes, planeBox: null };
}

/** The headboard is at the +x end. */
export function createBed(footprint: Bounds, color: string): Furniture {
  const frame = { ...footprint, maxX: footprint.maxX - 60 };
  const head = { ...frame, minX: frame.maxX - 550 };
  const boxes = [
    createBox({ ...footprint, minX: frame.maxX }, 0, 950, DARK_WOOD_COLOR),
    createBox(frame, 0, 250, DARK_WOOD_COLOR),
    createBox(head, 250, 430, LINEN_COLOR),
    createBox(expandBounds(head, -110), 430, 530, '#FFFFFF'),
    createBox({ ...frame, maxX: head.minX }, 250, 460, color),
  ];
  return { name: 'bed', boxes, planeBox: null };
}
