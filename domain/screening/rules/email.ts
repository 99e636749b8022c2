import { findLinks } from '../findLinks';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';

const PROVIDERS = 'gmail, g mail, gmial, hotmail, hot mail, yahoo, outlook, icloud, aol, protonmail';
const PROVIDER = matchAny(PROVIDERS);
const MAILBOX = matchAny(`email, e mail, mail, correo, ${PROVIDERS}`);
const AT_PROVIDER = new RegExp(`\\w ?@ ?(?:${PROVIDERS.replace(/, /g, '|')})\\b`);

const containsSpelledAddress = createPhraseMatcher([
  `(at|arroba|<name> on) ${PROVIDER} not(the)`,
  `${PROVIDER} , [dot] (com|co)`,
  'not(look|go|me) <word> at <word> (dot|punto) (com|org|net|edu|co)',
  `(my|moms|dads|mi) ${MAILBOX} [address] (is|es) [<word>] <name>`,
  `(my|mi) ${PROVIDER} (is|es) ... <number>`,
  `${MAILBOX} me , [at|on|it is] <name>`,
  `(at sign|at symbol) , [and] [then] ${PROVIDER}`,
  'my (gmails|emails) <name>',
  '<name> [<number>] [at sign|at symbol|at the rate] (gmail|hotmail|icloud)',
  `^ ${MAILBOX} [is] <name> [<word>] (at|$)`,
  `${MAILBOX} , (it is|name is|username is) <name>`,
  ['(at|arroba) <name> [dot|point] (com|org|net|edu)', MAILBOX],
  `my ${PROVIDER} , <name> [<word>] [<word>] $`,
]);

export function containsEmail(text: NormalizedText): boolean {
  return (
    AT_PROVIDER.test(text.characters) ||
    containsSpelledAddress(text) ||
    findLinks(text.characters).some(({ schema }) => schema === 'mailto:')
  );
}
