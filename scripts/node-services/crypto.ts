import { createHash, randomBytes } from 'node:crypto';

import type { CryptoAccess } from '@/lib/model/services';

export const nodeCrypto: CryptoAccess = {
  getRandomBytes: (byteLength) => randomBytes(byteLength),
  computeSha256: (bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
};
