import { createRandomSource } from '@/dev/samples/random';

const WIDTH_PX = 900;
const HEIGHT_PX = 1200;
const SKIRTING_TOP_PX = 900;
const FLOOR_TOP_PX = 1000;

const getRandom = createRandomSource(1);

/** Draws a cracked wall above a skirting board; each call has a different colour and crack. */
export function drawSamplePhoto(): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH_PX,
    height: HEIGHT_PX,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('getContext("2d") returned null');

  const hueDeg = getRandom() * 360;
  const wallGradient = context.createLinearGradient(0, 0, WIDTH_PX, SKIRTING_TOP_PX);
  wallGradient.addColorStop(0, `hsl(${hueDeg} 18% 86%)`);
  wallGradient.addColorStop(1, `hsl(${hueDeg} 14% 68%)`);
  context.fillStyle = wallGradient;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = '#F1EFEA';
  context.fillRect(0, SKIRTING_TOP_PX, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = '#87684A';
  context.fillRect(0, FLOOR_TOP_PX, WIDTH_PX, HEIGHT_PX);

  let crackX = WIDTH_PX * (0.35 + getRandom() * 0.3);
  for (let crackY = 180; crackY <= SKIRTING_TOP_PX; crackY += 40) {
    crackX += (getRandom() - 0.5) * 70;
    context.lineTo(crackX, crackY);
  }
  context.strokeStyle = '#4A443D';
  context.lineWidth = 5;
  context.stroke();
  return canvas;
}
