import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  JPEG_QUALITY,
  MAX_PHOTO_SIDE_PX,
  type PhotoCameraViewProps,
  type PhotoService,
} from '@/services/photos/PhotoService';
import { drawSamplePhoto } from './drawSamplePhoto';
import { selectFiles } from './selectFiles';

async function encodeJpeg(image: ImageBitmap | HTMLCanvasElement): Promise<Uint8Array> {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

function PhotoCameraView({ ref, onReady, style }: PhotoCameraViewProps): ReactElement {
  const [canvas, setCanvas] = useState(drawSamplePhoto);
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto() {
      setCanvas(drawSamplePhoto());
      return encodeJpeg(canvas);
    },
  }));
  return (
    <View style={style}>
      <Image source={{ uri: canvas.toDataURL('image/jpeg') }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export const browserPhotoService: PhotoService = {
  PhotoCameraView,
  async pickPhotos() {
    const files = await selectFiles({ accept: 'image/*', multiple: true });
    return Promise.all(files.map(async (file) => encodeJpeg(await createImageBitmap(file))));
  },
};
