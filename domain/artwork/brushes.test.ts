import fc from 'fast-check';

import { getStrokeShapes } from './brushes';
import { TOOL_IDS } from './schema';

const STROKE = { color: '#112233', size: 20, isMirrored: false };

test.each(TOOL_IDS)('%s gives finite path data for any points', (tool) => {
  const coordinate = fc.oneof(fc.integer({ min: 0, max: 2 }), fc.integer({ min: -120, max: 1200 }));
  const points = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 6 });

  fc.assert(
    fc.property(points, fc.integer({ min: 2, max: 160 }), (pairs, size) => {
      const shapes = getStrokeShapes({ ...STROKE, tool, size, points: pairs.flat() });

      return shapes.length > 0 && shapes.every(({ path }) => /^M[-\d .MLCAZah]+$/.test(path));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('spray dots stay in position while the stroke grows', () => {
  const [shorter] = getStrokeShapes({ ...STROKE, tool: 'spray', points: [100, 100, 300, 100] });
  const [longer] = getStrokeShapes({ ...STROKE, tool: 'spray', points: [100, 100, 300, 100, 500, 100] });

  expect(longer.path.split('M').slice(0, 400)).toEqual(shorter.path.split('M').slice(0, 400));
});
