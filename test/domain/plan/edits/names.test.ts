import { getCopyName } from '@/domain/plan/edits/names';

describe('getCopyName', () => {
  it('numbers the copy of a copy', () => {
    expect(getCopyName('Kitchen copy', ['Kitchen', 'Kitchen copy'])).toBe('Kitchen copy 2');
  });

  it('truncates to 80 code units without splitting a surrogate pair', () => {
    expect(getCopyName('𠮷'.repeat(40), [])).toBe(`${'𠮷'.repeat(37)} copy`);
  });
});
