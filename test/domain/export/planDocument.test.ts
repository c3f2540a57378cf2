import { buildPlan } from '@/dev/samples/buildPlan';
import {
  addNotes,
  buildRoomPlan,
  buildTwoLevelPlan,
  getPageTexts,
  layoutSample,
} from '@/test/support/exportSamples';

const SOFA = {
  id: 'measurement-1',
  projectId: 'project-1',
  label: 'Sofa',
  lengthMm: 2140,
  kind: 'line',
};

async function layoutTexts(plan, optionChanges = {}, contentChanges = {}) {
  return (await layoutSample(plan, optionChanges, contentChanges)).pages.map(getPageTexts);
}

describe('title block', () => {
  it('names the project, the people, the level, the date and the page', async () => {
    const [texts] = await layoutTexts(
      buildRoomPlan({ address: '12 Maple St,\nLeeds', clientName: 'Ada', preparedBy: 'Sam' }),
    );

    expect(texts).toEqual(
      expect.arrayContaining([
        'Unit 4B',
        '12 Maple St, Leeds',
        'Client: Ada',
        'Prepared by: Sam',
        'Ground floor · 12.00 m²',
        '7 Jan 2027',
        'Sheet 1 of 1',
        '1:50 on A4',
      ]),
    );
  });

  it('grows to hold the longest permitted details', async () => {
    const plan = buildRoomPlan({
      name: 'W'.repeat(80),
      address: 'W'.repeat(200),
      clientName: 'W'.repeat(80),
    });

    const [page] = (await layoutSample(plan)).pages;

    const lines = page.primitives.filter((primitive) => primitive.kind === 'text');
    const borderBottomPt = 813.5;
    expect(
      lines
        .filter(({ position }) => position.y < borderBottomPt)
        .map(({ text }) => text)
        .join('')
        .match(/W/g),
    ).toHaveLength(360);
  });
});

describe('pages', () => {
  it('fits one room with a note and a measurement on one page', async () => {
    const plan = { ...addNotes(buildRoomPlan(), [{ text: 'Crack' }]), quickMeasurements: [SOFA] };

    expect(await layoutTexts(plan)).toHaveLength(1);
  });

  it('gives an empty plan one page', async () => {
    expect(await layoutTexts(buildPlan([]))).toEqual([expect.arrayContaining(['Sheet 1 of 1'])]);
  });

  it('starts each level on a new page, from the lowest', async () => {
    expect(await layoutTexts(buildTwoLevelPlan(), { levelIds: ['level-2', 'level-1'] })).toEqual([
      expect.arrayContaining(['Ground floor · 12.00 m²', 'Sheet 1 of 2']),
      expect.arrayContaining(['Attic · 6.00 m²', 'Sheet 2 of 2']),
    ]);
  });
});

describe('key notes', () => {
  it('lists the category, status, room, assignee and text', async () => {
    const note = { text: 'Crack', category: 'defect', status: 'done', assignee: 'Sam' };

    const [texts] = await layoutTexts(addNotes(buildRoomPlan(), [note]));

    expect(texts).toContain('Defect (done) · Room 1 · Assigned to Sam · Crack');
  });

  it('continues on further pages without losing a word', async () => {
    const notes = Array.from({ length: 40 }, () => ({ text: 'crack '.repeat(150) }));

    const pageTexts = await layoutTexts(addNotes(buildRoomPlan(), notes));

    expect(pageTexts.slice(1).flat().join(' ').match(/crack/g)).toHaveLength(6000);
  });

  it('splits a note that is taller than the page', async () => {
    const { pages } = await layoutSample(
      addNotes(buildRoomPlan(), [{ text: `List${'\nx'.repeat(200)}` }]),
    );

    const titleBlockTopPt = 751;
    const lines = pages
      .flatMap((page) => page.primitives)
      .filter((primitive) => primitive.kind === 'text');
    expect(
      lines.filter(({ text, position }) => text === 'x' && position.y < titleBlockTopPt),
    ).toHaveLength(200);
  });

  it('omits all text of notes that are not included', async () => {
    const plan = addNotes(buildRoomPlan(), [{ text: 'Private', displayMode: 'box' }]);

    expect((await layoutTexts(plan, {}, { notes: false })).join()).not.toContain('Private');
  });
});

describe('room schedule', () => {
  it('lists the perimeter and area of each room, and the total', async () => {
    const [texts] = await layoutTexts(buildRoomPlan());

    expect(texts.join('|')).toContain('Room|Perimeter|Area|Room 1|14.00 m|12.00 m²|Total|12.00 m²');
  });

  it('lists quick measurements once, after the last level', async () => {
    const pageTexts = await layoutTexts({ ...buildTwoLevelPlan(), quickMeasurements: [SOFA] });

    expect(pageTexts.map((texts) => texts.join('|').includes('Sofa|2.14 m'))).toEqual([
      false,
      true,
    ]);
  });
});

describe('takeoff page', () => {
  it('totals the exported levels', async () => {
    const pageTexts = await layoutTexts(buildTwoLevelPlan(), {}, { takeoff: true });

    expect(pageTexts[2].join('|')).toContain('Total|18.00|24.00|57.60');
  });

  it('omits levels that are not exported', async () => {
    const pageTexts = await layoutTexts(
      buildTwoLevelPlan(),
      { levelIds: ['level-2'] },
      { takeoff: true },
    );

    expect(pageTexts[1].filter((text) => text.startsWith('Takeoff:'))).toEqual(['Takeoff: Attic']);
  });
});

it('draws a note box as a marker when only the box would exceed the page', async () => {
  const text = 'Crack above the skirting';
  const note = { text, displayMode: 'box', position: { x: 8000, y: 1000 } };

  const { fitAlternatives } = await layoutSample(addNotes(buildRoomPlan({}, 7500, 3000), [note]));

  expect(fitAlternatives).toBeNull();
});
