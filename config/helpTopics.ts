import type { Topic } from './Topic';

export const HELP_TOPICS: Topic[] = [
  {
    title: 'Capture a room',
    icon: 'scan',
    color: 'brand',
    paragraphs: [
      'Move the phone slowly until the floor is found. Aim where two walls meet the floor, tap Add corner, and work your way around. Close shape finishes the room.',
      'If furniture is in the way, turn on Corner is hidden and aim where the corner would be. Close and add next room keeps the rooms of a home in their true positions.',
    ],
  },
  {
    title: 'Get exact lengths',
    icon: 'lock-closed',
    color: 'orange',
    paragraphs: [
      'The camera alone is often 5 to 10 cm off, and sometimes more; the ± beside each wall says how much. Stand close to each corner, in good light.',
      'Measure the longest wall with a tape or laser, tap its length and type the reading. That wall is locked and the others are corrected with it. Check any length that you will order or cut from.',
    ],
  },
  {
    title: 'Edit the plan',
    icon: 'move',
    color: 'purple',
    paragraphs: [
      'Tap a room to select it. Then drag a corner, a wall or the whole room, or touch and hold a wall to add a corner. Pinch to zoom.',
      'A room dragged next to another snaps one wall thickness away. The Room list in the menu makes the same plan readable and editable without gestures.',
    ],
  },
  {
    title: 'Print at true scale',
    icon: 'print',
    color: 'pink',
    paragraphs: [
      'Print on the paper size shown in Export, at 100% or Actual size, never Fit to page.',
      'Every page says how long its scale bar should be. Check it with a ruler before you measure from the paper.',
    ],
  },
  {
    title: 'Punch lists and takeoffs',
    icon: 'clipboard',
    color: 'green',
    paragraphs: [
      'Choose Note and tap the plan to record a defect with photos. Notes in the menu filters them and makes the report; By day is your site diary.',
      'Takeoff in the menu works out floor, wall, skirting and paint quantities for each room.',
    ],
  },
  {
    title: 'Keep your work safe',
    icon: 'archive',
    color: 'brand',
    paragraphs: [
      'Changes are saved as you make them, on this device only. From Projects, back up to a file and keep it somewhere else. Import that file to move projects to another device.',
    ],
  },
];
