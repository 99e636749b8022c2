import type { PictureId } from '@/domain/pictures';
import type { PersonalityQuiz, TriviaQuiz } from '@/domain/quizzes/schema';

type Illustrated = [text: string, pictureId: PictureId];

function buildTriviaQuestion(
  [text, pictureId]: Illustrated,
  options: Illustrated[],
  correctIndex: number,
  funFact: string,
): TriviaQuiz['questions'][number] {
  return {
    text,
    pictureId,
    funFact,
    options: options.map(([text, pictureId], index) => ({
      text,
      pictureId,
      correct: index === correctIndex,
    })),
  };
}

/** The option at each index votes for the result at that index. */
function buildPersonalityQuestion(
  [text, pictureId]: Illustrated,
  options: Illustrated[],
): PersonalityQuiz['questions'][number] {
  return {
    text,
    pictureId,
    options: options.map(([text, pictureId], index) => ({ text, pictureId, resultKey: `result${index}` })),
  };
}

export const NIGHT_ANIMALS_QUIZ: TriviaQuiz = {
  type: 'trivia',
  title: 'Who’s awake at night?',
  topicId: 'animals',
  tags: ['night', 'owls'],
  pictureId: 'owl',
  questions: [
    buildTriviaQuestion(
      ['Which bird flies almost without a sound?', 'cloud'],
      [
        ['Duck', 'duck'],
        ['Owl', 'owl'],
        ['Parrot', 'parrot'],
        ['Chick', 'chick'],
      ],
      1,
      'Soft, fringed feathers hush the air around an owl’s wings.',
    ),
    buildTriviaQuestion(
      ['Who croaks in a chorus after dark?', 'droplet'],
      [
        ['Frog', 'frog'],
        ['Turtle', 'turtle'],
        ['Crab', 'crab'],
        ['Rabbit', 'rabbit'],
      ],
      0,
      'Each kind of frog has a call of its own.',
    ),
    buildTriviaQuestion(
      ['Who uses a bushy tail as a blanket?', 'glowingStar'],
      [
        ['Koala', 'koala'],
        ['Penguin', 'penguin'],
        ['Whale', 'whale'],
        ['Fox', 'fox'],
      ],
      3,
      'A fox curls its tail over its nose to stay warm.',
    ),
  ],
};

export const FOSSILS_QUIZ: TriviaQuiz = {
  type: 'trivia',
  title: 'Fossil detectives',
  topicId: 'nature',
  tags: ['dinosaurs', 'fossils'],
  pictureId: 'trex',
  questions: [
    buildTriviaQuestion(
      ['Which animal is a living dinosaur?', 'trex'],
      [
        ['Frog', 'frog'],
        ['Chicken', 'chick'],
      ],
      1,
      'All birds come from small, feathered dinosaurs.',
    ),
    buildTriviaQuestion(
      ['Which of these can become a fossil?', 'magnifier'],
      [
        ['A footprint', 'pawPrints'],
        ['A rainbow', 'rainbow'],
      ],
      0,
      'Footprints in mud can slowly harden into stone.',
    ),
    buildTriviaQuestion(
      ['Who lived at the same time as dinosaurs?', 'hourglass'],
      [
        ['Pandas', 'panda'],
        ['Turtles', 'turtle'],
      ],
      1,
      'Turtles have been around for over 200 million years.',
    ),
  ],
};

export const DOODLE_STYLE_QUIZ: PersonalityQuiz = {
  type: 'personality',
  title: 'What’s your doodle style?',
  topicId: 'art',
  tags: ['drawing', 'doodles'],
  pictureId: 'crayon',
  questions: [
    buildPersonalityQuestion(
      ['Pick something to draw.', 'framedPicture'],
      [
        ['A unicorn', 'unicorn'],
        ['A robot', 'robot'],
        ['A sunflower', 'sunflower'],
      ],
    ),
    buildPersonalityQuestion(
      ['Where do your best ideas come from?', 'brain'],
      [
        ['Daydreams', 'cloud'],
        ['Gadgets', 'gear'],
        ['The garden', 'ladybug'],
      ],
    ),
    buildPersonalityQuestion(
      ['Add one last touch!', 'palette'],
      [
        ['A rainbow', 'rainbow'],
        ['A rocket', 'rocket'],
        ['A tulip', 'tulip'],
      ],
    ),
  ],
  results: [
    {
      key: 'result0',
      title: 'Dreamer',
      description: 'Your pages are full of things nobody has seen before.',
      pictureId: 'unicorn',
    },
    {
      key: 'result1',
      title: 'Inventor',
      description: 'You draw how things work, right down to the last bolt.',
      pictureId: 'robot',
    },
    {
      key: 'result2',
      title: 'Explorer',
      description: 'You notice little wonders and keep them on paper.',
      pictureId: 'sunflower',
    },
  ],
};
