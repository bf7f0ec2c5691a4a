import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import wasmFile from 'canvaskit-wasm/bin/full/canvaskit.wasm'
import { Asset } from 'expo-asset'

// Fetched here because LoadSkiaWeb remembers a failed download for as long as the page lives.
export async function startCanvasKit () {
  if (globalThis.CanvasKit) return
  const response = await fetch(Asset.fromModule(wasmFile).uri)
  if (!response.ok) throw new Error(`canvaskit.wasm answered ${response.status}`)
  const address = URL.createObjectURL(await response.blob())
  await LoadSkiaWeb({ locateFile: () => address })
  URL.revokeObjectURL(address)
}
