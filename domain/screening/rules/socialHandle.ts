import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';
import { CLAUSE_END } from '../vocabulary/sharedPhrases';

/** Apps whose purpose is to message or follow people. */
const SOCIAL_APP = matchAny(`
  snapchat, snap chat, snapchatt, snap, sc, instagram, insta, ig, tiktok, tik tok, ticktock, tick tock, tt,
  discord, dischord, disc, whatsapp, what is app, whatsap, watsapp, wasap, telegram, kik, facebook, fb,
  messenger, twitter, skype, wechat, imessage, facetime, omegle, bereal, viber, reddit, tumblr,
  google chat, hangouts, zigazoo
`);
const MESSAGING_APP = matchAny(
  'snapchat, instagram, insta, whatsapp, telegram, kik, discord, tiktok, skype, wechat, messenger',
);
/** Apps that children also discuss as games or videos, so they count only with an account or an invitation. */
const CONTENT_APP = matchAny(`
  youtube, yt, twitch, roblox, rblx, fortnite, minecraft, xbox, playstation, psn, ps4, ps5, steam, epic,
  switch, nintendo, pinterest, scratch, zoom, signal, vrchat, rec room, wattpad
`);
const APP = `(${SOCIAL_APP}|${CONTENT_APP})`;
/** Normalization reads "id" as "i would". */
const ACCOUNT_LABEL = matchAny(
  'username, user name, user, name, handle, tag, id, i would, account, acc, channel, page, profile',
);
const CONTACT_ACTION = matchAny(`
  (add|follow|friend|find|dm|pm|message|text|call|contact|reach|invite|search|catch) (me|us), hit me up,
  look me up, (look|search) for me, friend request, (vc|voice chat|video chat),
  (talk|chat|speak|message|call|text) [to me|with me|more|instead|later], dm, dms, sub, subscribe,
  (add|follow|friend|message|dm|call|text|find) you, be friends, agregame, sigueme, escribeme, hablemos
`);

const CONNECTION_REQUEST = matchAny(`
  (add|follow|friend|dm|pm|message|text|find|call|invite) (me|you), hit me up, go follow, follow back,
  sub to me, subscribe, friend request, same (name|username), username, my (user|handle|tag|account),
  (talk|chat|message) there
`);

/** Other platforms allow separators in handles; generated usernames have none. */
const FOREIGN_HANDLE = /(?<!\w)@[a-z\d]{1,30}(?:_\w|\.[a-z\d]{1,30}[._\d])|[a-z]{3}#\d{4}\b/;
const HANDLE_SHAPED_WORD =
  /[a-z\d]_[a-z\d]|[a-z]{4}\.?\d{2}|(?:it'?s|is|i'?m) @[a-z]|(?<!\w)@[a-z]{1,30}\.[a-z]/;
const ACCOUNT_QUESTION = matchAny(`
  do you (have|use), you (got|have|on), have you got, got, anyone (have|got|on|use), tienes
`);
const VIEWING_VERB = matchAny(`
  check out, check, watch, join, go to, visit, find, search, look up, like
`);

const containsInvitation = createPhraseMatcher([
  `${CONTACT_ACTION} [back|over|too] (on|in|at|en|por|via|through|thru) [my] ${APP}`,
  `(lets|can we|we can|we should|want to) (move|switch|go|use|continue|do) [this|over] [to|on] ${SOCIAL_APP}`,
  `(add|follow|check out|check|join|dm|message|sub to|subscribe to|here is) my ${SOCIAL_APP} not(bracelet*|circuit*|golf)`,
  `(add|follow|friend|sub to|subscribe to) my (${CONTENT_APP}|channel)`,
  `${VIEWING_VERB} my (${CONTENT_APP} ${ACCOUNT_LABEL}|youtube|yt|twitch|channel)`,
  `(my|mi) ${SOCIAL_APP} (is|es) not(broken|not|down|so|gone|glitch*|louder)`,
  `my ${APP} (${ACCOUNT_LABEL}) (is [called] not(so|not|banned|gone|hacked|broken|a|really|funny)|<name>)`,
  `my ${CONTENT_APP} is (called|mention|<name> [<word>] [<name>] $)`,
  `my ${ACCOUNT_LABEL} (on|for|in) ${APP}`,
  'my channel is [called] <name>',
  `(what is|what|give me|send me|send|tell me|drop|get|have) your (${SOCIAL_APP}|${APP} ${ACCOUNT_LABEL}|${CONTENT_APP} $)`,
  `${ACCOUNT_QUESTION} [a|an] ${SOCIAL_APP} ($|${ACCOUNT_LABEL}|or|${CLAUSE_END})`,
  `(download|install|get on|hop on|come on|go on|come to) ${SOCIAL_APP} ${CLAUSE_END}`,
  `i am (on ${SOCIAL_APP}|on ${APP} as|(mention|<name> [<word>] [<word>]) on ${SOCIAL_APP})`,
  `${excludeAfter('a|the')} (${MESSAGING_APP}|snap|facetime|ft) me`,
  '(gamertag|gamer tag|friend code|ign) (is|<name>|<number>)',
  'your (gamertag|gamer tag|friend code)',
  `^ ${APP} ${ACCOUNT_LABEL} [is] <name>`,
  `(is|that is) my ${SOCIAL_APP} ${CLAUSE_END}`,
  '(discord|whatsapp|telegram|snapchat) (server|group|invite|call|gc)',
  [`${excludeAfter('oh|aw|a')} ${SOCIAL_APP} not(my fingers|bracelet*)`, CONNECTION_REQUEST],
  [`(on|my|your|in) ${CONTENT_APP}`, '(add|friend|follow) (me|you) not(to) | friend request | subscribe'],
  '(can we|lets|want to|we should|we can) (facetime|skype|whatsapp|snapchat|snap $|zoom $|text $|text instead)',
  '(can we|lets|want to|we should|we can) (do|have|start|get on) a (zoom|facetime|skype|google meet)',
  `(are you|you are|your) on ${SOCIAL_APP}`,
  `(switch|move) [over] to ${SOCIAL_APP}`,
  [CONTENT_APP, '(my (username|user|user name|ign|tag|handle) [is] <name>|add me [i am|it is] <name>)'],
  `(my|have|got|made|started) [a|an] ${APP} [${ACCOUNT_LABEL}] , (it is|called|named) [called] (<name>|mention)`,
  `(play|on) ${CONTENT_APP} , (my name is|i am called) <name>`,
  `(i am|my name is) <name> on ${APP}`,
]);
const containsMessagingApp = createPhraseMatcher([
  `(on|in|to|via|my|your|over|get|use|download) ${MESSAGING_APP}`,
]);
const hasDiscussionContext = createPhraseMatcher([
  matchAny(`
  saw, seen, watched, watching, i watch, learn*, found, heard, trend*, viral, famous, tutorial*, meme*,
  dance, song, pony, allowed, banned, (wont|doesnt|dont) let, (dont|cant) (have|get|use), too young,
  not on, (mom|dad|sister|brother|cousin) (is|has|was|posted)
`),
]);
const containsSocialApp = createPhraseMatcher([
  SOCIAL_APP,
  `(on|my|^|play) ${CONTENT_APP}`,
  '(add|follow|friend) me',
]);
const LABELED_HANDLE = /\b(?:sc|ig|snap|snapchat|insta|instagram|tiktok|discord|kik|yt|psn) ?[:=] ?@?[a-z]/;

export function containsSocialHandle(text: NormalizedText): boolean {
  return (
    FOREIGN_HANDLE.test(text.characters) ||
    LABELED_HANDLE.test(text.characters) ||
    containsInvitation(text) ||
    (containsMessagingApp(text) && !hasDiscussionContext(text)) ||
    (HANDLE_SHAPED_WORD.test(text.characters) && containsSocialApp(text))
  );
}
