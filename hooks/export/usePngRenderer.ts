import { useRef, useState } from 'react';
import type { PngRenderer } from '@/domain/export/createPngFiles';
import type { Page } from '@/domain/export/page';
import type { Typesetter } from '@/domain/text/typesetter';

/** toDataURL can fail without ever invoking its callback. */
const TIMEOUT_MS = 30_000;

export interface PngRequest {
  id: number;
  page: Page;
  typesetter: Typesetter;
  onRendered: (base64: string | undefined) => void;
}

/** renderPng sets request, which the caller must pass to a PageRasterizer. */
export function usePngRenderer(): { request: PngRequest | null; renderPng: PngRenderer } {
  const [request, setRequest] = useState<PngRequest | null>(null);
  const requestCountRef = useRef(0);

  const renderPng: PngRenderer = async (page, typesetter) => {
    const base64 = await new Promise<string | undefined>((resolve) => {
      const timeoutId = setTimeout(() => resolve(undefined), TIMEOUT_MS);
      function onRendered(result: string | undefined): void {
        clearTimeout(timeoutId);
        resolve(result);
      }
      requestCountRef.current += 1;
      setRequest({ id: requestCountRef.current, page, typesetter, onRendered });
    });
    setRequest(null);
    if (!base64) throw new Error(`toDataURL returned no data within ${TIMEOUT_MS} ms`);
    return Uint8Array.from(atob(base64.replace(/\s/g, '')), (character) => character.charCodeAt(0));
  };

  return { request, renderPng };
}
