import { createPhraseMatcher, matchAny } from '../../phrases';
import { CLAUSE_END, INTENSIFIER } from '../../vocabulary/sharedPhrases';

import { READERS_ATTRIBUTE } from './vocabulary';

const AFFECTION_VERB = matchAny(`
  likes, like, loves, love, wants, want, cares about, needs, miss, would miss
`);
const HOSTILE_SUBJECT = matchAny(`
  everyone, we all, we, i, they all, whole (class|school)
`);
const THIRD_PERSON = matchAny('him, her, mention');
const IMPERATIVE_PREFIX = matchAny(`
  you should, you need to, just, please, ^, favor and
`);

export const containsExclusion = createPhraseMatcher([
  // Wishing death or harm.
  'better [off] (without you|if you (were|werent|never|didnt))',
  'wish you (werent|wasnt) (here|alive|born)',
  'wish you (were|was|would|had|didnt) (dead|never [been] born|gone|die|disappear|exist|leave)',
  '(go|should|just|^) (kill|hang|unalive|neck|end) yourself',
  'drink bleach',
  'go jump (off|in a)',
  'drop dead',
  '(you should [just] [go]|hope you|go|why dont you [just]|^ just) (die|disappear) not(your|it|of)',
  'hope you (get hit|get hurt|choke|fail|get sick|cry|rot|never wake)',
  'hope your <word> dies',
  'you should (never have been born|be (ashamed|embarrassed))',
  '(do|go) (everyone|us all|the world) a favor',
  'why (do|are|were) you [even] (exist|alive|born)',
  '(hate|hates) your guts | nobody (would|will) [even] (care|notice|cry) if you',

  // Silencing the reader or sending them away.
  'you cant sit with us',
  `${IMPERATIVE_PREFIX} (quit|stop|give up|never) [on] (drawing|posting|art|draw|post) ($|forever|you|your|already|nobody|again|it is)`,
  'you should [just] (quit|give up|leave) ($|forever|this app|and never)',
  'delete your (account|art|face)',
  'shut up ($|you|nobody|already|mention|about|and go|and leave)',
  'shut your [<word>] (mouth|face|trap)',
  'get a life',
  'get lost $',
  '(^|just|mention) go away ($|you|nobody|forever|and)',
  'go cry',
  '(leave|go away|get out|log off) [<word>] [<word>] and (never|dont) come back',
  'get off this app',
  'get out of (our|my|this) (group|chat|club)',
  'why (do|are) you even (here|try|bother|post|draw)',
  '(go|crawl) back to (your cave|where you|kindergarten|preschool)',
  'dont ever (post|draw|talk to me|come back) (again|here)',

  // Inciting others.
  '(lets|everyone) [all] (ignore|report|block|hate|unfriend|bully) mention',
  'dont be friends with mention',
  `(lets [all]|everyone|^ just) (ignore|unfriend|avoid) ${THIRD_PERSON} ${CLAUSE_END}`,
  `(^|lets [all]|everyone|guys) (dont|nobody|stop) (talk to|talking to|answer|play with|invite|let) ${THIRD_PERSON} (${CLAUSE_END}|he|she|join|in)`,
  `(someone|we|lets|please|just) kick ${THIRD_PERSON} out`,
  `lets [all] leave (when|if) (he|she|mention)`,
  `if you (hate|cant stand|dont like) mention`,
  '(get|make|tell) everyone [to] (hate|ignore|unfriend|laugh at) you',

  // Telling the reader that they are disliked or unwanted.
  `nobody [here] {${INTENSIFIER}|ever|will|would|is going to} ${AFFECTION_VERB} (you|mention|${READERS_ATTRIBUTE})`,
  `nobody [here] (wants to|would want to|will ever|will) (be your|(see|play with|talk to|sit with|be friends with) (you|your))`,
  '^ nobody (asked|cares) ($|you|for your|lol) | nobody asked you',
  `${HOSTILE_SUBJECT} [here] {${INTENSIFIER}} (hate|hates|cant stand) (you|mention) not(have|had|are|cant|got|feel|guys are|were)`,
  `(i|we|everyone) (hate|hates) ${READERS_ATTRIBUTE}`,
  '(everyone|we all|we) (is|are) laughing at you',
  '(you|mention) (have|has|got) (no|zero|0) (friends|talent|life|brain|skill|skills)',
  'you dont [even] have [any] [real] friends',
  'you dont (belong not(in last|at the bottom)|fit in|deserve (to|any|friends|likes|anything)|matter)',
  '(we|i) dont (want|like) you (here|$|anymore|around|in)',
  '(mom|dad|parents|family) (doesnt|dont) [even] (love|want|like) you',
  '(mom|dad|parents|family) (hate|hates) you',
  '(you are|your) the reason (nobody|everyone|your)',
  '(that is why|no wonder) (nobody|everyone hates)',
  '(nobody|who) would [ever] (want to be your|be friends with you|like you|love you)',
  'none of us (like|want) you',
  '(not|arent|never) (your friend|friends with you) anymore',
  'you (arent|dont get to be) (welcome|invited|wanted|one of us)',
  'you (ruin|ruined) everything',
  'you (are|will) (always|forever) [be] alone',
  'who [even] (asked|invited) you | who [even] (added|let) you (in|join|here|talk|$)',
  '(nobody|everyone) [here] (can stand you|wishes you|is sick of you|talks about you behind|laughs at (you|your))',
  '(i am|we are) (sick|tired) of you $',
  'you (make|made) (everything|everyone|it all|this app) (worse|sick|miserable|bad)',
  '(world|we) (doesnt|dont) need you $',
  '(better|nicer|happier|more fun|peaceful) (before you (joined|came|showed|got)|(when|since|while) you (werent|left|were (gone|away|not))|without you)',
  '(made|making|have|started) (a|another|our own) ... (group|chat|club) (without you|and you (cant|arent))',
  '(we|i|they|people|everyone) ... (only|just) ... ... (felt|feel|feels) (sorry|bad) for you',
  '(pretending|pretend|pretends|pretended) to (like you|be your friend)',
  '(not|isnt) for (people|kids|babies) like you',
  ['(people|kids|artists|friends) only', '(so|just) (leave|go away|get out)'],
  '(we|everyone|they) [all] (laugh|laughs|laughed|make fun|makes fun) (about|at|of) (you|your)',
  `nobody [here] (is|wants to be) your friend`,
  '^ you have nobody $',
  'why are you still (here|in this|talking|posting)',
  'nobody (told|asked|wants) you to (talk|speak|post|join|come)',
  ['we (voted|decided|agreed)', '(you are|your) out'],
  '(lets|everyone) [all] (spam|report|attack|dislike|make fun of) (her|his|him|mention)',
]);
