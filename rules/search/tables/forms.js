// How a drug is made up and given. Each entry lists the words that labels, prescriptions and
// wholesalers' files use for it.

/** In the order that a drug's forms are listed. */
export const FORMS = {
  tablet:
    'tablet tablets tab tabs tb caplet caplets cplt caplt chwtb geltab minitab',
  capsule:
    'capsule capsules cap caps cp softgel softgels sfgl sftgl softgl sfg gelcap gelcaps gc',
  dosepak: 'dosepak dosepk dospak',
  lozenge: 'lozenge lozenges loz troche troches',
  gum: 'gum',
  film: 'film films',
  powder: 'powder powd powdr pwd pwdr pw granules granule',
  packet: 'packet packets pkt pkts sachet sachets',

  liquid: 'liquid liq lq',
  solution: 'solution solutions solutn soln sol rinse',
  suspension: 'suspension suspen susp sus',
  syrup: 'syrup syrp elixir elix elx',
  concentrate: 'concentrate conc',
  drops: 'drops drop drp gtt gtts eyedrop eyedrops',
  spray: 'spray sprays spry spr',
  inhaler: 'inhaler inhalers inhalr inhlr inh mdi hfa aerosol',
  nebulizer: 'nebulizer neb nebs nebules',

  injection: 'injection injectable inject injct injec inj',
  vial: 'vial vials vl sdv mdv sd md',
  ampule: 'ampule ampules ampul ampuls ampoule ampoules amp amps',
  syringe: 'syringe syringes syring syrg syrn syr sy pfs',
  pen: 'pen pens auto autoinjector autoinject autoinjct autoinj injector',
  cartridge: 'cartridge cartridges cart crtg',

  cream: 'cream crm',
  ointment: 'ointment ointmnt ointmt ointm oint oin oi ung',
  gel: 'gel gl jelly',
  lotion: 'lotion lotn lot',
  foam: 'foam',
  paste: 'paste',
  wash: 'wash cleanser cleansr clsr',
  pad: 'pad pads pledget pledgets swab swabs',
  shampoo: 'shampoo shmp sh',
  patch: 'patch patches ptch',
  suppository: 'suppository suppositories supposit suppos supp supps',
  enema: 'enema',
  insert: 'insert inserts insrt',
  ring: 'ring',
};

/** A general word, and the forms that it takes in. */
export const FORMS_WITHIN = {
  injection: 'vial ampule syringe pen cartridge',
  liquid: 'solution suspension syrup concentrate drops wash',
};

/** A typed form, and what else a catalog may call the same product. */
export const FORMS_ALSO_CALLED = {
  tablet: 'dosepak insert',
  dosepak: 'tablet',
  powder: 'packet suspension solution vial inhaler',
  packet: 'powder suspension',
  solution:
    'liquid syrup concentrate drops spray packet pad wash injection vial ampule syringe pen',
  suspension: 'liquid drops spray packet powder vial enema lotion shampoo',
  syrup: 'liquid solution',
  concentrate: 'liquid solution',
  drops: 'liquid solution suspension',
  spray: 'liquid solution',
  nebulizer: 'solution suspension concentrate vial ampule',
  vial: 'injection suspension',
  ampule: 'injection',
  syringe: 'injection pen',
  pen: 'injection syringe',
  cartridge: 'injection',
  insert: 'tablet suppository',
};

export const ROUTES = {
  mouth: 'oral orally po',
  eye: 'eye ophthalmic ophthalmc opthalmic ophth opth oph eyedrop eyedrops',
  ear: 'ear otic',
  nose: 'intranasal nasal nose nsl',
  lungs: 'inhalation inhal nebulizer neb nebs nebules',
  skin: 'topical top transdermal',
  vagina: 'vaginal vag',
  rectum: 'rectal',
  needle:
    'intravenous iv intramuscular im subcutaneous subcut subq sq sc injection injectable inj',
};

/** The routes that a form can have, for a name that gives none. The first is taken for granted. */
export const ROUTES_OF_FORM = {
  tablet: 'mouth',
  capsule: 'mouth lungs',
  lozenge: 'mouth',
  syrup: 'mouth',
  solution: 'mouth eye ear nose lungs skin needle',
  suspension: 'mouth eye ear lungs skin rectum needle',
  drops: 'eye ear mouth nose',
  spray: 'nose skin mouth',
  inhaler: 'lungs mouth',
  injection: 'needle',
  vial: 'needle lungs eye',
  ampule: 'needle lungs',
  syringe: 'needle',
  pen: 'needle',
  cartridge: 'needle',
  cream: 'skin vagina rectum',
  ointment: 'skin eye rectum',
  gel: 'skin eye mouth vagina',
  lotion: 'skin',
  foam: 'skin rectum',
  shampoo: 'skin',
  wash: 'skin eye mouth',
  pad: 'skin rectum',
  patch: 'skin',
  suppository: 'rectum vagina',
  enema: 'rectum',
  ring: 'vagina',
};

export const RELEASES = {
  immediate: 'ir immediate',
  extended: 'er extended sustained controlled xr xl sr cr la cd xt sa',
  delayed: 'dr delayed ec enteric',
  disintegrating: 'odt disintegrating',
  chewable: 'chewable chew chw cw chwtb',
  sublingual: 'sublingual sl',
};

/** Any of these finds a plain ER, but not one of the others: bupropion XL is not bupropion SR. */
export const RELEASE_MARKS = 'xr xl sr cr la cd xt';

/** What these mean beside a percentage, millilitres or a tube's grams, where no tablet is meant. */
export const WHEN_NO_TABLET = {
  cr: 'cream',
  dr: 'drops',
  sl: 'solution',
  sr: 'syrup',
  ss: 'suspension',
};
