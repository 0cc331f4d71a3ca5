import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

/** Loads CanvasKit from the installed package, so the browser contacts no CDN. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
