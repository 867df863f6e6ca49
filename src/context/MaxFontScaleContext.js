import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../constants/layout';

/** The factor by which the phone's text size setting may enlarge the Text components below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE.content);
