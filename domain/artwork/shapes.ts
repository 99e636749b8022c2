/** One SVG path. It uses only features that react-native-svg and librsvg draw alike. */
export interface Shape {
  path: string;
  /** `grain` paints `color` through the crayon tile; `background` paints the background again. */
  paint: 'solid' | 'grain' | 'background';
  color: string;
  opacity: number;
  /** The path is stroked at this width, or filled when it is 0. */
  strokeWidth: number;
  lineCap: 'round' | 'square';
}

/** SVG presentation attributes, in the camelCase of react-native-svg's props. */
interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: Shape['lineCap'];
  strokeLinejoin?: 'round';
}

export function createShape(path: string, color: string, options: Partial<Shape> = {}): Shape {
  return { path, color, paint: 'solid', opacity: 1, strokeWidth: 0, lineCap: 'round', ...options };
}

/** Returns the attributes that draw `shape` with `svgPaint`, a color or a `url(#id)` reference. */
export function getPathAttributes(shape: Shape, svgPaint: string): PathAttributes {
  if (shape.strokeWidth === 0) return { d: shape.path, fill: svgPaint, fillOpacity: shape.opacity };
  return {
    d: shape.path,
    fill: 'none',
    stroke: svgPaint,
    strokeOpacity: shape.opacity,
    strokeWidth: shape.strokeWidth,
    strokeLinecap: shape.lineCap,
    strokeLinejoin: 'round',
  };
}
