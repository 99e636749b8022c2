import type { RootStackParamList } from '@/constants/routes';
import type { GradientName } from '@/constants/theme';
import type { PictureId } from '@/domain/pictures';

export type CatalogueKind = RootStackParamList['Catalogue']['kind'];

interface KindAppearance {
  title: string;
  subtitle: string;
  gradient: GradientName;
  pictureId: PictureId;
  accentPictureId: PictureId;
}

export const CATALOGUE_KINDS: Record<CatalogueKind, KindAppearance> = {
  quizzes: {
    title: 'Quizzes',
    subtitle: 'Which one are you?',
    gradient: 'violet',
    pictureId: 'crystalBall',
    accentPictureId: 'sparkles',
  },
  puzzles: {
    title: 'Puzzles',
    subtitle: 'Tease your brain',
    gradient: 'green',
    pictureId: 'brain',
    accentPictureId: 'lightBulb',
  },
  games: {
    title: 'Games',
    subtitle: 'Beat your friends',
    gradient: 'blue',
    pictureId: 'gameController',
    accentPictureId: 'star',
  },
  videos: {
    title: 'Videos',
    subtitle: 'Learn to draw',
    gradient: 'peach',
    pictureId: 'clapperboard',
    accentPictureId: 'popcorn',
  },
};

export const CATALOGUE_KIND_IDS = Object.keys(CATALOGUE_KINDS) as CatalogueKind[];
