import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { CryptoAccess } from '@/lib/model/services';

export const cryptoAccess: CryptoAccess = {
  getRandomBytes: (byteLength) => getRandomValues(new Uint8Array(byteLength)),
  async computeSha256(bytes) {
    // The cast is safe: Hermes has no SharedArrayBuffer.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return hex.encode(new Uint8Array(hash));
  },
};
