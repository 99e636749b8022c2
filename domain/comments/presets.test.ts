import { screenText } from '../screening/screenText';

import { COMMENT_PRESETS } from './presets';

test.each(COMMENT_PRESETS)('the preset "$text" passes screening', ({ text }) => {
  expect(screenText(text)).toEqual({ verdict: 'allow' });
});
