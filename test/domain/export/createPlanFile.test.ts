import { strFromU8, unzipSync } from 'fflate';
import { createPlanFile } from '@/domain/export/createPlanFile';
import {
  addNotes,
  buildRoomPlan,
  buildTwoLevelPlan,
  layoutSample,
} from '@/test/support/exportSamples';
import { readExportFile } from '@/test/support/readExportFile';
import { findContourSizesMm, readPdf } from '@/test/support/readPdf';

async function exportBytes(plan, format) {
  return readExportFile(createPlanFile(await layoutSample(plan), format));
}

async function exportNamedRoom(name, format) {
  const plan = buildRoomPlan();
  return strFromU8(await exportBytes({ ...plan, rooms: [{ ...plan.rooms[0], name }] }, format));
}

describe('PDF', () => {
  it.each([
    ['A4', 'portrait', 210, 297],
    ['A3', 'landscape', 420, 297],
    ['Letter', 'landscape', 279.4, 215.9],
    ['Tabloid', 'portrait', 279.4, 431.8],
  ])(
    'draws 4000 mm as 80 mm at 1:50 on %s %s',
    async (paperSize, orientation, widthMm, heightMm) => {
      const [page] = readPdf(
        await exportBytes(buildRoomPlan({ paperSize, orientation }), 'pdf'),
      ).pages;

      expect(page).toMatchObject({
        widthMm: expect.closeTo(widthMm),
        heightMm: expect.closeTo(heightMm),
      });
      expect(findContourSizesMm(page)).toContain('80.00 × 60.00');
    },
  );

  it(`draws 4000 mm as 83.33 mm at 1/4" = 1'`, async () => {
    const [page] = readPdf(await exportBytes(buildRoomPlan({ units: 'imperial' }), 'pdf')).pages;

    expect(findContourSizesMm(page)).toContain('83.33 × 62.50');
  });
});

describe('SVG', () => {
  it('has the size of the paper in millimetres', async () => {
    expect(await exportNamedRoom('Hall', 'svg')).toContain('width="210mm" height="297mm"');
  });

  it('escapes markup in a name', async () => {
    expect(await exportNamedRoom('<b>&\u0007</b>', 'svg')).toContain(
      '>&lt;b&gt;&amp; &lt;/b&gt;</text>',
    );
  });
});

describe('EPS', () => {
  it('holds no text typed by the user, which PostScript could execute', async () => {
    expect(await exportNamedRoom(') quit (', 'eps')).not.toContain('quit');
  });
});

describe('DXF', () => {
  it.each([
    ['50%%d', '50%%%%%%d'],
    ['a^Jb', 'a^ Jb'],
    ['\\U+0041', '\\U+005CU+0041'],
    ['5% (a\\b) 客厅', '5% (a\\b) 客厅'],
  ])('writes the name %s as %s', async (name, expectedValue) => {
    expect(await exportNamedRoom(name, 'dxf')).toContain(`\n1\n${expectedValue}\n`);
  });

  it('lists the text of a numbered marker in the key notes', async () => {
    const plan = addNotes(buildRoomPlan(), [{ text: 'Loose tile' }]);

    expect(strFromU8(await exportBytes(plan, 'dxf'))).toContain('General · Room 1 · Loose tile');
  });

  it('draws no frame for the text background of a dimension', async () => {
    const plan = buildRoomPlan();
    const dimensions = plan.dimensions.map((dimension) => ({
      ...dimension,
      textBgColor: '#FFFFFF',
    }));

    expect(strFromU8(await exportBytes({ ...plan, dimensions }, 'dxf'))).toBe(
      strFromU8(await exportBytes(plan, 'dxf')),
    );
  });
});

it.each([
  ['eps', ['1 Unit 4B.eps', '2 Unit 4B.eps']],
  ['svg', ['1 Unit 4B.svg', '2 Unit 4B.svg']],
  ['dxf', ['1 Ground floor.dxf', '2 Attic.dxf']],
])('zips the %s files of two levels', async (format, expectedNames) => {
  expect(Object.keys(unzipSync(await exportBytes(buildTwoLevelPlan(), format)))).toEqual(
    expectedNames,
  );
});

it('declares a Unix host in a zip archive, so that unzip reads its names as UTF-8', async () => {
  const bytes = Buffer.from(await exportBytes(buildTwoLevelPlan(), 'svg'));
  const centralHeaderOffset = bytes.indexOf('PK\x01\x02');

  expect(bytes[centralHeaderOffset + 5]).toBe(3);
});
