import { COMMENT_PRESETS } from './presets';
import { screenText } from '../screening/screenText';

test.each(COMMENT_PRESETS)('the preset "$text" passes screening', ({ text }) => {
  expect(screenText(text)).toEqual({ verdict: 'allow' });
});
