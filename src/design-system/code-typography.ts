import { Platform } from 'react-native';

/** For the contents of a file. iOS has no generic `monospace` family. */
export const codeTypography = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 12,
  lineHeight: 18,
} as const;
