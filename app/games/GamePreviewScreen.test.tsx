import { act, screen } from '@testing-library/react-native';

import { buildSampleGame } from '@/tests/support/playSamples';
import { renderScreen } from '@/tests/support/renderScreen';

import { GamePreviewScreen } from './GamePreviewScreen';

test('a finished preview shows its score and submits nothing', async () => {
  const { services } = await renderScreen(GamePreviewScreen, { params: { definition: buildSampleGame() } });

  for (const message of [{ type: 'ready' }, { type: 'finished', score: 150 }]) {
    await act(async () => services.WebFrame.mock.lastCall[0].onMessage(JSON.stringify(message)));
  }

  expect(screen.getByText('You scored 150')).toBeOnTheScreen();
  expect(services.sendCommand).not.toHaveBeenCalled();
});
