import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { buildGameEntry } from '@/components/catalogue/entries';
import type { GameKind } from '@/domain/games/engines';
import type { Game } from '@/domain/games/game';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchAllGames } from '@/services/staffContent';
import { useSetGameStateMutation } from '@/store/staffContentApi';

import { ContentList } from './ContentList';
import { ContentSheet } from './ContentSheet';
import { GAME_NOUNS } from './gameNouns';

function GameSheet({ game, onClose }: { game: Game; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const [setGameState] = useSetGameStateMutation();
  const isPublished = game.state === 'published';
  const request = { gameId: game.id, state: isPublished ? 'withdrawn' : 'published' } as const;

  return (
    <ContentSheet
      entry={game}
      note={`A withdrawn ${GAME_NOUNS[game.kind]} is hidden from children. Their scores are kept.`}
      stateChange={{
        type: isPublished ? 'withdraw' : 'republish',
        sendRequest: () => setGameState(request).unwrap(),
      }}
      onPreview={() => navigation.navigate('GamePreview', { definition: game })}
      onEdit={() => navigation.navigate('GameEditor', { kind: game.kind, definition: game })}
      onClose={onClose}
    />
  );
}

export function GameList({ kind }: { kind: GameKind }): ReactNode {
  const source = useLiveQuery(watchAllGames);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const games = source.data?.filter((game) => game.kind === kind);
  const selectedGame = games?.find(({ id }) => id === selectedId);

  return (
    <>
      <ContentList
        source={{ ...source, data: games?.map((game) => ({ ...buildGameEntry(game), state: game.state })) }}
        pluralNoun={`${GAME_NOUNS[kind]}s`}
        emptyMessage={`Tap New ${GAME_NOUNS[kind]} to make the first one.`}
        onSelect={setSelectedId}
      />
      {selectedGame && <GameSheet game={selectedGame} onClose={() => setSelectedId(null)} />}
    </>
  );
}
