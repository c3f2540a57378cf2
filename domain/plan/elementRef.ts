/** Identifies one selectable record of a plan. */
export interface ElementRef {
  kind: 'room' | 'dimension' | 'opening' | 'note';
  id: string;
}

export interface EdgeRef {
  roomId: string;
  edgeIndex: number;
}
