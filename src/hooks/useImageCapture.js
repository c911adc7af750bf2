import { useRef, useState } from 'react';

import { IMAGE_SIZE } from '../constants/export.js';
import { useServices } from '../contexts/ServicesContext.js';
import { waitMs } from '../lib/async.js';

/** Ends the wait if the screen closes before the view is laid out. */
const LAYOUT_TIMEOUT_MS = 2000;

/** onLayout fires before the native views are mounted. */
const MOUNT_DELAY_MS = 50;

/**
 * Captures a view that exists only for the capture. The caller renders it with `imageProps` while
 * those are not null. `captureImage(colors)` resolves to the bytes of the PNG.
 */
export function useImageCapture() {
  const { capture } = useServices();
  const viewRef = useRef(null);
  const [imageProps, setImageProps] = useState(null);

  async function captureImage(colors) {
    try {
      const layout = new Promise((onLayout) => setImageProps({ ref: viewRef, colors, onLayout }));
      await Promise.race([layout, waitMs(LAYOUT_TIMEOUT_MS)]);
      await waitMs(MOUNT_DELAY_MS);
      return await capture.capturePng(viewRef.current, IMAGE_SIZE);
    } finally {
      setImageProps(null);
    }
  }

  return { imageProps, captureImage };
}
