import { memo } from 'react';

import { useColors } from '../../utils/theme.js';
import { Drawing } from './Drawing.js';
import { OUTLINES, SOLIDS } from './iconPaths.js';

/** `name` is from iconPaths.js. `tone` names a theme colour, and `color` gives one directly. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'text', color }) {
  const colors = useColors();
  const paint = color ?? colors[tone];
  const path = SOLIDS[name]
    ? { d: SOLIDS[name], fill: paint }
    : {
        d: OUTLINES[name],
        fill: 'none',
        stroke: paint,
        strokeWidth: 2,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      };
  return <Drawing width={size} height={size} viewBox="0 0 24 24" paths={[path]} />;
});
