import { filterProjects } from '@/services/projects/filterProjects';

describe('filterProjects', () => {
  it.each([
    ['cafe zurich', 'Café Zürich'],
    ['CAFÉ', 'Cafe\u0301 Zürich'],
    ['  house   maple ', 'Maple Street house'],
    ['strasse', 'Bahnhofstraße 12'],
    ['lodz', 'Łódź'],
    ['istanbul kadikoy', 'İstanbul Kadıköy'],
    ['ΟΔΟΣ', 'οδόσημο'],
    ['o’neil', "O'Neil flat"],
    ['(2', 'Unit 4B (2)'],
    ['４b', 'Unit 4B'],
  ])('finds %j in %j', (query, name) => {
    expect(filterProjects([{ name: 'Other' }, { name }], query)).toEqual([{ name }]);
  });

  it('requires every word', () => {
    expect(filterProjects([{ name: 'Maple Street' }], 'maple road')).toEqual([]);
  });

  it('returns every project for a blank query', () => {
    expect(filterProjects([{ name: 'A' }, { name: 'B' }], ' ')).toHaveLength(2);
  });
});
