import { useTextScale } from './typography';

const LARGE_TEXT_SCALE = 1.3;

/** Whether decoration beside text must give up its room, so that long words stay whole. */
export function useHasLargeText(): boolean {
  return useTextScale() > LARGE_TEXT_SCALE;
}
