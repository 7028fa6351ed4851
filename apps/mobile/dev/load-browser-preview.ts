import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

void LoadSkiaWeb({ locateFile: () => wasmUrl }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia reads the CanvasKit global when it is evaluated.
  require('./register-browser-preview');
});
