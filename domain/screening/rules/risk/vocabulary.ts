import { matchAny } from '../../phrases';
import { INTENSIFIER } from '../../vocabulary/sharedPhrases';

export const FIRST_PERSON = `i {${INTENSIFIER}|have|am|been|keep|do|almost}`;
export const INTENTION = matchAny(`
  (want|wanted|wanting) to, going to, need to, have to, plan to, planning to, tried to, try to, trying to,
  deserve to, ready to, should, will, might, could, would rather, feel like, felt like,
  (think|thinking|thought|thoughts) (about|of), how (to|do i), ways to, urge to, urges to
`);
export const DEATH = matchAny(`
  die, died, dead, dying, death, gone, disappear, disappeared, vanish, vanished,
  (wasnt|werent|not) (here|around|alive|born), (didnt|not|never) exist*
`);
export const DISTRESS = matchAny(`
  sad, upset, depressed, lonely, hopeless, numb, miserable, stressed, angry, anxious, hate myself,
  the pain, feel better, feel something, nothing matters, not joking, i mean it, deserve it, cant do this
`);
