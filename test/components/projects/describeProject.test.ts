import { describeProject } from '@/components/projects/describeProject';
import { summarizeProject } from '@/services/projects/projectSummary';
import { buildNamedPlan } from '@/test/support/storage';

/** Times without an offset are local, so the test does not depend on the time zone. */
const NOW_MS = new Date('2027-01-07T12:00').getTime();

function describeRoomPlan(projectFields) {
  return describeProject(summarizeProject(buildNamedPlan('loft', 'Loft', projectFields)), NOW_MS);
}

describe('describeProject', () => {
  it.each([
    ['metric', '12.00 m² · 1 room'],
    ['imperial', '129.17 ft² · 1 room'],
  ])('gives the area in %s units', (units, expectedLine) => {
    expect(describeRoomPlan({ units })[0]).toBe(expectedLine);
  });

  it.each([
    ['2027-01-07T12:00:50', 'Edited just now'],
    ['2027-01-07T11:59:30', 'Edited just now'],
    ['2027-01-07T11:55', 'Edited 5 minutes ago'],
    ['2027-01-07T08:10', 'Edited 3 hours ago'],
    ['2027-01-06T23:00', 'Edited yesterday'],
    ['2026-12-12T10:00', 'Edited 12 Dec 2026'],
    ['2027-03-01T10:00', 'Edited 1 Mar 2027'],
  ])('describes an edit at %s as %j', (localTime, expectedLine) => {
    expect(describeRoomPlan({ updatedAt: new Date(localTime).toISOString() })[1]).toBe(
      expectedLine,
    );
  });
});
