import { getFloorColor, getLegibleColor } from '@/domain/drawing/colors';
import { DARK_SCREEN_STYLE, PAPER_STYLE } from '@/domain/drawing/styles';

describe('getLegibleColor', () => {
  it('keeps a color that is visible', () => {
    expect(getLegibleColor('#F59E0B', '#FFFFFF')).toBe('#F59E0B');
  });

  it('lightens black on black to the first 5% step with a contrast of 4.5', () => {
    expect(getLegibleColor('#000000', '#000000')).toBe('#808080');
  });

  it('darkens white on white', () => {
    expect(getLegibleColor('#FFFFFF', '#FFFFFF')).toBe('#CCCCCC');
  });
});

describe('getFloorColor', () => {
  it('keeps the fill on paper', () => {
    expect(getFloorColor('#DBEAFE', PAPER_STYLE)).toBe('#DBEAFE');
  });

  it('turns light blue into dark blue on a dark screen', () => {
    expect(getFloorColor('#D7E1FF', DARK_SCREEN_STYLE)).toBe('#1E253A');
  });
});
