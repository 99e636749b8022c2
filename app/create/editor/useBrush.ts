import { useState } from 'react';

import { DEFAULT_PAINT_COLOR } from '@/domain/artwork/palette';
import type { Brush } from '@/domain/artwork/recording';
import type { ToolId } from '@/domain/artwork/schema';

/** Each tool starts at the size that shows it best, and remembers its own. */
const DEFAULT_SIZES: Record<ToolId, number> = {
  pen: 14,
  brush: 36,
  marker: 56,
  crayon: 40,
  glow: 28,
  rainbow: 48,
  spray: 72,
  fill: 48,
  eraser: 72,
};

export interface BrushControls {
  brush: Brush;
  selectTool: (tool: ToolId) => void;
  /** Also returns to the last tool that uses a color, when the current one does not. */
  selectColor: (color: string) => void;
  setSize: (size: number) => void;
  toggleMirror: () => void;
}

export function usesColor(tool: ToolId): boolean {
  return tool !== 'eraser' && tool !== 'rainbow';
}

export function useBrush(): BrushControls {
  const [tool, setTool] = useState<ToolId>('brush');
  const [lastColorTool, setLastColorTool] = useState(tool);
  const [color, setColor] = useState(DEFAULT_PAINT_COLOR);
  const [sizes, setSizes] = useState(DEFAULT_SIZES);
  const [isMirrored, setIsMirrored] = useState(false);

  return {
    brush: { tool, color, size: sizes[tool], isMirrored },
    selectTool: (nextTool) => {
      setTool(nextTool);
      if (usesColor(nextTool)) setLastColorTool(nextTool);
    },
    selectColor: (nextColor) => {
      setColor(nextColor);
      setTool(lastColorTool);
    },
    setSize: (size) => setSizes({ ...sizes, [tool]: size }),
    toggleMirror: () => setIsMirrored(!isMirrored),
  };
}
