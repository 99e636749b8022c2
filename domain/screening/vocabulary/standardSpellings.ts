/** Each standard form, and the contractions, slang and common misspellings that stand for it. */
const VARIANTS_BY_STANDARD_FORM = `
  you: u yu yuo ya yah; your: ur yur yor yer; you are: youre ure; yourself: urself yourselves yoself;
  are: r; why: y; i am: im iam; i have: ive; i will: ill; i would: id; i am going to: imma ima;
  you will: youll; you have: youve; he is: hes; she is: shes; they are: theyre; it is: its;
  that is: thats; there is: theres; here is: heres; what is: whats wats wuts whts; where is: wheres;
  who is: whos; when is: whens; that: dat; the: da teh; with: wit; know: kno knw;
  what: wat wut wht; where: wher wer whr; when: wen; which: wich; cant: cannot;
  want to: wanna wana; going to: gonna gona gunna; go to: goto; give me: gimme; let me: lemme;
  what are you: whatcha; because: cuz coz bc becuz cause bcuz cos; please: pls plz plez;
  people: ppl; about: abt bout; really: rly realy rlly; so: soo; for real: fr; right now: rn;
  in real life: irl; hit me up: hmu; nobody: noone no1; anyone: anybody any1; someone: somebody some1;
  everyone: everybody every1 evryone; live: liv; hate: h8; love: luv; tonight: tonite; be: b;
  school: skool scool shool schol sch skl; address: adress addres addy adres; number: num numba nmbr numbr;
  elementary: elem elementry elemantary; picture: pic pix photo foto; pictures: pics photos fotos;
  video: vid; videos: vids; message: msg; messages: msgs; text: txt; secret: secrit secert sekret;
  mom: mum mommy mummy mother mama momma; dad: daddy father papa; moms: mums mothers; dads: fathers;
  parents: parent parrents rents folks; friend: freind frend; friends: freinds frends; email: emial;
  stupid: stoopid stupit stuped stpid stupd; dumb: dum; loser: looser luser; ugly: ugli uglee;
  idiot: idot ideot; weird: wierd; weirdo: wierdo; suck: suk sux; disappear: dissapear disapear dissappear;
  suicide: suicde sucide suiside sewerslide; kill myself: kms; kill yourself: kys; myself: meself;
  favorite: fav fave favourite; color: colour; neighborhood: neighbourhood; apartment: apt
`;

export const STANDARD_SPELLINGS: ReadonlyMap<string, string> = new Map(
  VARIANTS_BY_STANDARD_FORM.split(';').flatMap((entry) => {
    const [standardForm = '', variants = ''] = entry.split(':').map((part) => part.trim());
    return variants.split(' ').map((variant): [string, string] => [variant, standardForm]);
  }),
);
