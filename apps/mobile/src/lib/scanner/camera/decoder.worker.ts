import { prepareZXingModule } from 'zxing-wasm/reader';

import { codesIn, type Picture } from './decode';

// Our own copy: by default the decoder comes from a CDN, which is no use offline.
prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });

self.onmessage = async ({ data }: MessageEvent<Picture>) =>
  self.postMessage(await codesIn(data).catch(() => null));
