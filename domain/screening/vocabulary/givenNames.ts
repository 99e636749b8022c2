import { matchAny } from '../phrases';

/** Frequent given names, without those that are also everyday words (Will, Hope, May). */
export const GIVEN_NAME = matchAny(`
  aaliyah, aarav, aaron, abby, abdul, abigail, adam, addison, adrian, ahmed, aidan, aiden, aisha, alan, alejandro,
  alex, alexa, alexander, alexis, alfie, ali, alice, alicia, allison, alyssa, amanda, amara, amber, amelia, amelie,
  amina, amir, amy, ana, ananya, andre, andrea, andrew, andy, angela, anika, anna, annie, anthony, antonio, anya,
  archie, aria, ariana, arjun, arthur, asher, ashley, aubrey, audrey, aurora, austin, ava, avery, bella, ben,
  benjamin, beth, bianca, blake, brandon, brayden, brian, brianna, brody, brooke, brooklyn, bryce, caleb, callum,
  cameron, camila, carlos, carmen, caroline, carson, carter, charles, charlie, charlotte, chloe, chris, christian,
  christopher, claire, clara, cody, cole, colin, colton, connor, cooper, cora, daisy, daniel, daniela, danny,
  darius, david, declan, delilah, derek, devon, diana, diego, dominic, dylan, eddie, edward, eleanor, elena, eli,
  eliana, elias, elijah, elise, eliza, elizabeth, ella, ellie, elliot, elsie, emilia, emily, emma, eric, erin,
  esme, ethan, eva, evan, evelyn, evie, ezra, fatima, felix, finley, finn, fiona, freddie, freya, gabby, gabriel,
  gabriella, gavin, gemma, george, georgia, gianna, grace, gracie, grayson, hailey, hana, hannah, harper,
  harriet, harrison, harry, hassan, hazel, heidi, henry, holly, hudson, hugo, hunter, ian, ibrahim, imani, imogen,
  iris, isaac, isabel, isabella, isabelle, isaiah, isla, ivan, ivy, jack, jackson, jacob, jade, jake, jamal, james,
  jamie, jane, jasmine, jason, jasper, javier, jaxon, jayden, jenna, jennifer, jenny, jeremy, jesse, jessica, joe,
  joel, joey, john, jonah, jonathan, jordan, jorge, jose, joseph, josh, joshua, josie, juan, jude, julia, julian,
  justin, kai, kaitlyn, kate, katie, kayla, kaylee, keira, kenji, kevin, kiara, kim, kyle, kylie, landon, lara,
  laura, lauren, layla, leah, leila, lena, leo, leon, levi, lewis, lexi, liam, lila, lillian, lilly, lily, lisa,
  logan, lola, louis, luca, lucas, lucia, lucy, luis, luke, luna, lydia, mackenzie, maddie, madeline, madison,
  maggie, malik, marco, marcus, maria, mark, mary, mason, mateo, matilda, matt, matthew, max, maya, megan, mei,
  mia, micah, michael, michelle, miguel, mike, mila, millie, milo, mohammed, molly, morgan, muhammad, nadia,
  naomi, natalie, nate, nathan, nia, nicholas, nick, nico, nicole, nina, noah, nolan, nora, oliver, olivia, ollie,
  omar, oscar, owen, pablo, paige, parker, patrick, paul, pedro, penelope, peter, peyton, phoebe, piper, poppy,
  priya, quinn, rachel, rafael, rahul, ravi, rebecca, reese, riley, robert, rohan, rosa, rosie, rowan, ruby, ryan,
  sadie, sam, samantha, samir, samuel, santiago, sara, sarah, sasha, savannah, scarlett, sean, sebastian, seth,
  sienna, simon, skylar, sofia, sophia, sophie, spencer, stella, steven, sydney, talia, tara, tariq, taylor,
  tessa, theo, theodore, thomas, tim, toby, tom, tommy, tristan, tyler, valentina, valeria, vanessa, victor,
  victoria, vincent, violet, vivian, wei, wesley, william, willow, wyatt, xavier, yara, yasmin, yuki, yusuf,
  zach, zachary, zain, zainab, zara, zoe, zoey
`);

/** Characters and celebrities that children play at being. */
export const FAMOUS_NAME = matchAny(`
  harry potter, harry styles, harry kane, luna lovegood, peter parker, peter pan, peter rabbit, luke skywalker,
  taylor swift, ariana grande, olivia rodrigo, michael jordan, michael jackson, jack sparrow, jack frost,
  jack skellington, james bond, john cena, charlie brown, mary poppins, hannah montana, george washington,
  percy jackson, hermione granger, ron weasley, ash ketchum, miles morales, tony stark, bruce wayne, bob ross,
  sherlock holmes, wednesday addams, willy wonka, billie eilish, lionel messi, cristiano ronaldo, santa claus,
  mickey mouse, scooby doo, homer simpson, bart simpson, peppa pig, sonic, spongebob, pikachu, naruto, batman
`);
