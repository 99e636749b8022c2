const FUNCTION_WORDS = `
  a an the this that these those my your his her its our their mine yours i me you he him she it we us they
  them myself yourself who what where when why how which whose and or but so if because then than as of in on
  at to for from with without by about after before into onto over under up down out off near next behind
  between across along around through past until till since while inside outside am is are was were be been
  being do does did done have has had can could will would should might must dont doesnt didnt isnt arent
  wasnt cant wont wouldnt shouldnt not no yes yeah all any some every each both more most less few many much
  other another same such only just also too very really still even ever never always sometimes often again
  already almost here there now today tomorrow yesterday tonight soon later once anymore anyone someone
  everyone nobody nothing something anything everything actually literally totally basically probably maybe
  kinda pretty super like well though tho anyway instead rather lets please thanks hi hey hello bye ok okay
  lol haha btw omg idk tbh ngl jk xd bro oh um ugh mention one two three four five six seven eight nine ten
  first second third fourth fifth sixth last half way back away together alone forever else enough per
`;

const VERBS = `
  add ask asked attend beat become build built buy call called came change changed come comes coming cut die
  died draw draws drawing drawn drew eat end ends feel find finish finished follow forgot found get gets
  getting give go goes going gone got guess hate hates hear help hit hope hurt join keep kill know learn leave
  left let likes liked live lives lived living look looks lost love loves loved made make makes making mean
  means meet miss move moved named need open paint painted pick play plays played playing put quit ran read
  remember rhymes ride run said saw say says see send share show shut sit sleep sounds spell spelled spelt
  start starts started starting stay stop suck sucks take talk tell think told took try turn use used visit
  wait walk walked want wants watch went win wish won work works write written wrote
`;

const ADJECTIVES = `
  able actual amazing annoying awesome bad best better big bigger bored boring bumpy busy closed cool crazy
  cute dark dead different dumb easy empty excited fake far fast fat favorite fine free full fun funny good
  great happy hard high huge kind late local long loud magic mad new nice normal old online own perfect
  private public quick quiet random ready real regular right sad safe scared scary secret short sick silly
  simple slow small sorry special straight stupid sure tiny tired true ugly weird whole worse worst wrong
`;

const NOUNS = `
  academy account address age anime apartment app art avenue baby ballet band basketball bike birthday block
  blocks boarding book boy brother bus car cars cat cats character chat city class close club color comic
  cousin court dad dads dance day days dirt discord dog dogs dollars dragon dream drive elementary email
  family feet food football freak friend friends game games girl grade grader grandma guy guys home homework
  hour hours house idiot instagram junior kid kids km lane lanes level life line loser lot lunch man math
  meters middle mile miles min mins minute minutes mom moms month moron morning movie music name names
  nickname night ninja number parents part people person pet phone picture place player point points primary
  queen race road robot room school seconds secondary side sister snap snapchat soccer song stars step steps
  story street stuff summer sunday swim teacher team tennis text thing things tiktok time times town track
  trash user username video week weekend weeks weirdo witch wizard word world year years
`;

const SPANISH_FUNCTION_WORDS = 'y de del el la los las en es un una que con por para muy mi tu pero como hoy';

/** Words that are not taken for the name of a person, street or school. Tags are split into them. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(
  [FUNCTION_WORDS, VERBS, ADJECTIVES, NOUNS, SPANISH_FUNCTION_WORDS].join(' ').trim().split(/\s+/),
);
