import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DOODLE_STYLE_QUIZ } from '@/dev/demo/creatorQuizzes';
import { CommandError } from '@/domain/errors';
import { buildClaimedCase } from '@/tests/support/moderationSamples';
import { renderScreen } from '@/tests/support/renderScreen';
import { buildAccount, SAMPLE_TIME } from '@/tests/support/samples';
import { PHONE_WIDTH, setWindowWidth, TABLET_WIDTH } from '@/tests/support/setWindowWidth';

import { ReviewScreen } from './ReviewScreen';

const CASES = [buildClaimedCase(), buildClaimedCase({ id: 'comment_2', text: 'Second case' })];
const REPORT_CASE = buildClaimedCase({
  targetType: 'report',
  targetId: 'message_1',
  reportReasons: ['unkind'],
});
const FORM_CASE = buildClaimedCase({ targetType: 'consentForm' });
const SUMMARIES = [
  { queue: 'urgent', caseCount: 2, oldestCreatedAt: SAMPLE_TIME },
  { queue: 'pictures', caseCount: 1000, oldestCreatedAt: SAMPLE_TIME },
];

const advanceTime = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function renderConsole(commands = {}) {
  await renderScreen(ReviewScreen, {
    account: buildAccount({ role: 'moderator' }),
    commands: { listQueueSummaries: () => SUMMARIES, claimCases: () => CASES, ...commands },
  });
  await advanceTime();
  await advanceTime();
  await advanceTime(500);
}

const createUnansweredCommand = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers();
  setWindowWidth(PHONE_WIDTH);
});
afterEach(() => jest.useRealTimers());

test('opens on the urgent queue', async () => {
  await renderConsole();

  expect(screen.getByRole('checkbox', { name: 'Urgent 2' })).toBeChecked();
});

test('shows the author’s history', async () => {
  await renderConsole();

  expect(screen.getByText(/17 approved · 1 rejected · no mutes/)).toBeOnTheScreen();
});

test('shows the next case before the server answers', async () => {
  await renderConsole({ decideCase: createUnansweredCommand() });

  await pressButton('Approve');

  expect(screen.getByText('Second case')).toBeOnTheScreen();
});

test('each of two equal decisions is announced', async () => {
  await renderConsole({ decideCase: jest.fn() });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Approve');
  await advanceTime(500);
  await pressButton('Approve');

  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announcements.filter((text) => text.startsWith('Approved'))).toHaveLength(2);
});

test('a double tap decides one case', async () => {
  const decideCase = createUnansweredCommand();
  await renderConsole({ decideCase });

  await pressButton('Approve');
  await pressButton('Approve');

  expect(decideCase).toHaveBeenCalledTimes(1);
});

test('a failed decision comes back with its reason', async () => {
  await renderConsole({ decideCase: () => Promise.reject(new CommandError('unreachable')) });

  await pressButton('Approve');

  expect(screen.getByText('First case')).toBeOnTheScreen();
  expect(screen.getByText(/Can’t connect/)).toBeOnTheScreen();
});

test('a refill does not replace the case on screen', async () => {
  await renderConsole({ claimCases: jest.fn(() => CASES).mockReturnValueOnce([CASES[1]]) });

  await advanceTime(11_000);

  expect(screen.getByText('Second case')).toBeOnTheScreen();
});

test('an unattended console stops renewing its leases', async () => {
  const claimCases = jest.fn(() => CASES);
  await renderConsole({ claimCases });
  await advanceTime(185_000);
  await advanceTime();
  claimCases.mockClear();

  await advanceTime(60_000);

  expect(claimCases).not.toHaveBeenCalled();
});

test('a rejection carries its reason and note', async () => {
  const decideCase = jest.fn();
  await renderConsole({ decideCase });

  await pressButton('Reject');
  fireEvent.changeText(screen.getByLabelText(/^Note to/), 'Try again!');
  await pressButton('Unkind');

  expect(decideCase).toHaveBeenCalledWith({
    caseKey: expect.any(String),
    caseId: 'comment_1',
    decision: { outcome: 'rejected', reason: 'unkind', note: 'Try again!' },
  });
});

test('an empty queue leads to the next one with cases', async () => {
  await renderConsole({ claimCases: () => [] });

  expect(screen.getByRole('button', { name: 'Go to Pictures' })).toBeOnTheScreen();
});

test('a tablet lists the moderator’s cases beside the current one', async () => {
  setWindowWidth(TABLET_WIDTH);
  await renderConsole();

  fireEvent.press(screen.getAllByRole('button', { name: /^Comment by/ })[1]);

  expect(screen.getByText('Second case')).toBeOnTheScreen();
});

test('a quiz’s case shows its results', async () => {
  const context = { ...CASES[0].context, quiz: DOODLE_STYLE_QUIZ };

  await renderConsole({ claimCases: () => [buildClaimedCase({ targetType: 'quiz', context })] });

  expect(screen.getByText(DOODLE_STYLE_QUIZ.results[0].description)).toBeOnTheScreen();
});

describe('skipping', () => {
  const claimFirstCase = ({ skippedCaseIds }) => (skippedCaseIds.length === 0 ? [CASES[0]] : []);

  test('shows the next case before the server answers', async () => {
    await renderConsole({ claimCases: createUnansweredCommand().mockReturnValueOnce(CASES) });

    await pressButton('Skip');

    expect(screen.getByText('Second case')).toBeOnTheScreen();
  });

  test('asks the server to release the case', async () => {
    const claimCases = jest.fn(() => CASES);
    await renderConsole({ claimCases });

    await pressButton('Skip');

    expect(claimCases).toHaveBeenLastCalledWith({ queue: 'urgent', skippedCaseIds: ['comment_1'] });
  });

  test('the last case offers to show it again', async () => {
    await renderConsole({ claimCases: claimFirstCase });
    await pressButton('Skip');
    await advanceTime();

    await pressButton('Show skipped cases');
    await advanceTime();

    expect(screen.getByText('First case')).toBeOnTheScreen();
  });
});

describe.each([
  ['upholding a report', REPORT_CASE, ['Remove', 'Unkind'], 'Remove for good'],
  ['rejecting a form', FORM_CASE, ['Reject', 'Can’t be read'], 'Reject form'],
  ['approving a form', FORM_CASE, ['Approve'], 'Approve form'],
])('%s', (_name, claimedCase, buttonNames, confirmLabel) => {
  let decideCase;

  beforeEach(async () => {
    decideCase = createUnansweredCommand();
    await renderConsole({ claimCases: () => [claimedCase], decideCase });
    for (const name of buttonNames) await pressButton(name);
  });

  test('waits for a confirmation', () => {
    expect(screen.getByText(/This can’t be undone/)).toBeOnTheScreen();
    expect(decideCase).not.toHaveBeenCalled();
  });

  test('is sent once confirmed', async () => {
    await pressButton(confirmLabel);

    expect(decideCase).toHaveBeenCalledTimes(1);
  });
});
