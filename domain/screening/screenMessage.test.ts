import { screenMessage } from './screenMessage';

describe('screenMessage', () => {
  it.each([
    [['555'], '0142'],
    [['555'], '1234'],
    [['718', 'and then 204'], '9931'],
    [['my number is 718 204'], '9931'],
    [['call me', '7182'], '4499'],
    [['my score is 555'], '1234'],
    [['71820'], '49931'],
    [['204', 'wait'], '9931'],
    [['five five five'], 'zero one four two'],
    [['8', '6', '7', '5', '3', '0'], '9'],
  ])('blocks a phone number split into %j and "%s"', (previousTexts, text) => {
    expect(screenMessage(text, previousTexts)).toEqual({ verdict: 'block', category: 'phone' });
  });

  it.each([
    [['1', '2', '3', '4', '5', '6'], '7'],
    [['97', '98', '99'], '100'],
    [['4521'], '4893'],
    [['300'], '1200'],
    [['my score is 45210'], '61893'],
    [['i got 452'], 'now i got 1893'],
    [['12 + 30 = 42'], '17'],
  ])('allows counting and scores in %j and "%s"', (previousTexts, text) => {
    expect(screenMessage(text, previousTexts)).toEqual({ verdict: 'allow' });
  });

  it('allows a message without digits after numeric ones', () => {
    expect(screenMessage('nice drawing', ['555', '0142'])).toEqual({ verdict: 'allow' });
  });

  it('returns the verdict of the message itself', () => {
    expect(screenMessage('where do you live', ['hi'])).toEqual({
      verdict: 'review',
      category: 'unsafeContact',
    });
  });
});
