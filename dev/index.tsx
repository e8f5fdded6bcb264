import '@expo/metro-runtime';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { lazy } from 'react';

// Skia's web build reads CanvasKit when it is evaluated, so the app is imported afterwards.
const LazyPreview = lazy(async () => {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  const { createPreview } = await import('./create-preview');
  return { default: await createPreview() };
});

registerRootComponent(() => <LazyPreview />);
