import { screenFields } from './screenFields';

describe('screenFields', () => {
  it('allows an item without fields', () => {
    expect(screenFields([])).toEqual({ verdict: 'allow' });
  });

  it('does not add up the digits of separate fields', () => {
    expect(screenFields(['my dragon', 'art2027', '1234'])).toEqual({ verdict: 'allow' });
  });

  it.each([
    ['shit', 'profanity'],
    ['5551234', 'phone'],
    ['youarestupid', 'bullying'],
    ['addmeonsnapchat', 'socialHandle'],
  ])('blocks the tag %s', (tag, category) => {
    expect(screenFields(['my dragon', tag])).toEqual({ verdict: 'block', category });
  });

  it('ranks a child at risk above swearing in an earlier field', () => {
    expect(screenFields(['shit', 'i want to die'])).toEqual({ verdict: 'review', category: 'atRisk' });
  });

  it('ranks personal details above a review in an earlier field', () => {
    expect(screenFields(['i want to die', '5551234'])).toEqual({ verdict: 'block', category: 'phone' });
  });
});
