const FUNCTION_WORDS = `
  a an the this that these those my your his her its our their mine yours i me you he him she it we us they
  them myself yourself who what where when why how which whose and or but so if because then than as of in
  on at to for from with without by about after before into onto over under up down out off near next behind
  between across along around through past until till since while inside outside am is are was were be been
  being do does did done have has had can could will would should might must dont doesnt didnt isnt arent
  wasnt cant wont wouldnt shouldnt not no yes yeah all any some every each both more most less few many much
  other another same such only just also too very really still even ever never always sometimes often again
  already almost here there now today tomorrow yesterday tonight soon later once anymore anyone someone
  everyone nobody nothing something anything everything actually literally totally basically probably maybe
  kinda pretty super like well though tho anyway instead rather lets please thanks hi hey hello bye ok okay
  lol haha btw omg idk tbh ngl jk xd bro oh um ugh mention one two three four five six seven eight nine ten
  first second third fourth fifth sixth last half way back away together alone forever else enough per
  definitely finally honestly mostly seriously usually currently outta sorta gotta plus forward eh yay w wow
  aka beside below above toward towards against among during
`;

const VERBS = `
  add ask asked attend beat become broke brought build built buy call called came change changed come comes
  coming cross cut die died disappear draw drawing drawn draws drew drop eat end ends feel fell find finish
  finished flying follow forgot found get gets getting give go goes going gone got guess hate hates hear
  help hit hope hurt join keep kill kiss know learn learning leave left let liked likes live lived lives
  living look looks lost love loved loves made make makes making mean means meet miss move moved named need
  open paint painted pick play played playing plays put quit ran read reading remember rhymes ride rocks
  rules run said saw say says see send share show shut sit sleep smell sounds spell spelled spelt start
  started starting starts stay stink stinks stop suck sucks take talk tell think told took try turn use used
  visit wait walk walked want wants watch went win wish won work works write written wrote
`;

const ADJECTIVES = `
  able actual afraid alive allergic amazing angry annoying asleep awake awesome bad best better big bigger
  bored boring brand bumpy busy closed cold confused cool crazy curious cute dark dead different digital
  dumb early easy empty entire excited fake far fast fat favorite final fine free full fun funny glad good
  great gross happy hard high huge hungry jealous kind lame late little local long loud lucky mad magic
  nervous new nice normal obsessed old online own perfect private proud public quick quiet random ready real
  regular right sad safe scared scary secret short sick silly simple sleepy slow small sorry special
  straight stuck stupid sure terrible tiny tired top true ugly upset useless weird whole wide wild worried
  worse worst worthless wrong
`;

const NOUNS = `
  academy account address age anime apartment app art artist avenue baby ballet band basketball beginner
  bike birthday block blocks boarding book boy brother bus car cars cat cats champion character chat chicken
  chickens city class close club color comic court cousin dad dads dance day days dirt discord dog dogs
  dollars dragon dream drive elementary email expert face family fan fans feet fish food football freak
  friend friends game games girl grade grader grandma guy guys home homework horse horses hour hours house
  idea ideas idiot insta instagram junior kid kids km lane lanes level life line loser lot lunch man math
  meters middle mile miles min mins minute minutes mom moms month morning moron movie music name names
  nickname night ninja number parents part party people person pet phone picture pigs pizza place player
  point points primary queen race rank road roblox robot room school secondary seconds side sister snap
  snapchat soccer song speed stars step steps story street stuff summer sunday swim tag teacher team tennis
  text thing things tiktok time times town toy track train trash trip user username video week weekend weeks
  weirdo whatsapp witch wizard word world year years youtube
`;

/** Omits words such as "slime" and "pixel", from which children make handles and site names. */
const ACTIVITY_WORDS = `
  artwork background bedtime bracelet breakfast broken brushes characters classes colored colorful coloring
  costume crayons dinner eraser exciting grandmas grandpa grandpas guitar headphones lesson lessons letters
  marker markers movies pencils piano pictures practice quiz quizzes sketchbook snacks trees videos violin
  working
`;

const SPANISH_FUNCTION_WORDS = 'y de del el la los las en es un una que con por para muy mi tu pero como hoy';

/** Words that are not taken for the name of a person, street or school. Tags are split into them. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(
  [FUNCTION_WORDS, VERBS, ADJECTIVES, NOUNS, ACTIVITY_WORDS, SPANISH_FUNCTION_WORDS]
    .join(' ')
    .trim()
    .split(/\s+/),
);
