import { useIsWideWindow } from './useIsWideWindow';

export function useTileColumnCount(): number {
  return useIsWideWindow() ? 3 : 2;
}
