import { toByteArray } from 'base64-js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const capture = {
  /** Resolves to the bytes of a PNG of `view` that is exactly `width` by `height` pixels. */
  async capturePng(view, { width, height }) {
    // captureRef takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    return toByteArray(base64);
  },
};
