export const TUTORIAL_PAGES = [
  {
    illustration: 'floor',
    title: 'Find the floor',
    message:
      'Turn on the lights, point the camera at the floor and move slowly from side to side until the floor is found.',
  },
  {
    illustration: 'corners',
    title: 'Mark each corner',
    message:
      'Aim where two walls meet the floor and tap Add corner. If furniture is in the way, tap Corner is hidden first.',
  },
  {
    illustration: 'plan',
    title: 'Close the shape',
    message:
      'Your plan is ready. Measure the longest wall with a tape and type it in: the other walls adjust to match.',
  },
] as const;

export type TutorialPage = (typeof TUTORIAL_PAGES)[number];
