import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { capture } from '../../src/platform/capture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

// Pixel ratio, and the size that gives 1080 by 1350 pixels: points on iOS, pixels on Android.
const CASES = Platform.select({
  ios: [
    [2, 540, 675],
    [3, 360, 450],
  ],
  android: [
    [1.5, 1080, 1350],
    [2.625, 1080, 1350],
  ],
});

test.each(CASES)('at pixel ratio %d the capture is %d by %d', async (pixelRatio, width, height) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await capture.capturePng({}, { width: 1080, height: 1350 });
  expect(captureRef.mock.lastCall[1]).toMatchObject({ width, height });
});
