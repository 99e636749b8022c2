import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { Game } from '@/domain/games/game';

import { GAME_COLORS } from './gameColors';

export function GameHeader({ game, onHelp }: { game: Game; onHelp?: () => void }): ReactNode {
  return (
    <StackHeader title={game.title} background={GAME_COLORS[game.kind].background}>
      {onHelp && <IconButton label="How to play" icon="help" background="background" onPress={onHelp} />}
    </StackHeader>
  );
}
