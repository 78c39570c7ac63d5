import { useFrame } from '@react-three/fiber';

/** A positive priority replaces Fiber's own render call. */
const RENDER_PRIORITY = 1;

/** Draws each frame. An error thrown from a frame callback would otherwise terminate the app. */
export function useGuardedRender(onRenderError: (error: Error) => void): void {
  useFrame(({ gl, scene, camera }) => {
    try {
      gl.render(scene, camera);
    } catch (cause) {
      onRenderError(new Error('Could not render the 3D board', { cause }));
    }
  }, RENDER_PRIORITY);
}
