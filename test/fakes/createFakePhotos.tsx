import { readFileSync } from 'node:fs';
import { useEffect, useImperativeHandle } from 'react';

export const PHOTO_BYTES = new Uint8Array(readFileSync('test/fixtures/photo.jpg'));

function PhotoCameraView({ ref, onReady }) {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO_BYTES }));
  return null;
}

export function createFakePhotos() {
  return { PhotoCameraView, pickPhotos: jest.fn(async () => [PHOTO_BYTES]) };
}
