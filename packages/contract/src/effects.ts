/** The parameters of each visual effect. The phone's preview and the server's render both read them. */

export const EFFECT_NAMES = ['pulse', 'shake', 'flash', 'vignette', 'mirror'] as const;
export type EffectName = (typeof EFFECT_NAMES)[number];

/** The zoom rises from 1 to `1 + amplitude` and returns, on a cosine. */
export const PULSE = { periodSec: 0.6, amplitude: 0.14 };

/** A window of `cropRatio` of the frame moves between its edges, on one sine for each axis. */
export const SHAKE = { cropRatio: 0.92, periodXSec: 0.23, periodYSec: 0.31 };

/** The opacity of a white layer is `maxOpacity * sin(PI * timeSec / periodSec) ** exponent`. */
// WCAG allows at most three flashes per second.
export const FLASH = { periodSec: 0.8, maxOpacity: 0.6, exponent: 8 };

/** The brightness is `cos(angleRad * distance) ** 4`, where the distance from the centre to a corner is 1. */
export const VIGNETTE = { angleRad: 0.8 };
