// How a drug is made up and given. Each entry lists the words that labels, prescriptions and
// wholesalers' files use for it.

/** In the order that a drug's forms are listed. */
export const FORMS = {
  tablet:
    'tablet tablets tab tabs tb caplet caplets cplt caplt chwtb geltab minitab',
  capsule:
    'capsule capsules cap caps cp softgel softgels sfgl sftgl softgl sfg gelcap gelcaps gc sgl cer',
  dosepak: 'dosepak dosepk dospak',
  lozenge: 'lozenge lozenges lozg loz troche troches',
  gum: 'gum',
  film: 'film films',
  powder: 'powder powd powdr pwd pwdr pw granules granule',
  packet: 'packet packets pkt pkts sachet sachets',

  liquid: 'liquid liqd liq lq',
  solution: 'solution solutions solutn soln solr sol rinse mouthwash',
  suspension: 'suspension suspen susp susr sus',
  syrup: 'syrup syrp elixir elix elx',
  concentrate: 'concentrate conc',
  drops: 'drops drop drp gtt gtts eyedrop eyedrops',
  spray: 'spray sprays spry spr',
  inhaler: 'inhaler inhalers inhalr inhlr inh mdi hfa aepb',
  aerosol: 'aerosol aero aers aer',
  nebulizer: 'nebulizer nebulization nebu neb nebs nebules',

  injection: 'injection injectable inject injct injec inj',
  vial: 'vial vials vil vl sdv mdv sd md',
  ampule: 'ampule ampules ampul ampuls ampoule ampoules amp amps',
  syringe: 'syringe syringes syring syrg syrn syr sy sosy pfs',
  pen: 'pen pens auto autoinjector autoinject autoinjct autoinj injector soaj sopn',
  cartridge: 'cartridge cartridges cart crtg',

  cream: 'cream crea cre crm',
  ointment: 'ointment ointmnt ointmt ointm oint oin ont oi ung',
  gel: 'gel gl jelly',
  lotion: 'lotion lotn lot',
  foam: 'foam',
  paste: 'paste',
  wash: 'wash cleanser cleansr clsr',
  pad: 'pad pads pledget pledgets swab swabs',
  shampoo: 'shampoo shmp sh',
  patch: 'patch patches ptch tdm',
  suppository: 'suppository suppositories supposit suppos supp supps',
  enema: 'enema',
  insert: 'insert inserts insrt',
  ring: 'ring',
};

/** A maker's name for its device, which a catalog may give in place of the form. */
export const DEVICES = {
  concentrate: 'intensol',
  inhaler:
    'aerosphere diskus ellipta flexhaler inhub pressair redihaler respiclick respimat twisthaler',
  pen: 'flexpen flexpn flextouch kwikpen kwikpn solostar solostr sureclick',
};

/** A general word, and the forms that it takes in. */
export const FORMS_WITHIN = {
  aerosol: 'inhaler foam spray',
  injection: 'vial ampule syringe pen cartridge',
  liquid: 'solution suspension syrup concentrate drops wash',
};

/** A typed form, and what else a catalog may call the same product. */
export const FORMS_ALSO_CALLED = {
  tablet: 'dosepak insert',
  dosepak: 'tablet',
  film: 'patch',
  powder: 'packet suspension solution vial inhaler',
  packet: 'powder suspension',
  solution:
    'liquid syrup concentrate drops spray packet pad wash injection vial ampule syringe pen',
  suspension:
    'liquid drops spray packet powder injection vial ampule syringe pen enema lotion shampoo',
  syrup: 'liquid solution',
  concentrate: 'liquid solution',
  drops: 'liquid solution suspension',
  spray: 'liquid solution aerosol',
  inhaler: 'aerosol',
  nebulizer: 'solution suspension concentrate vial ampule',
  vial: 'injection suspension',
  ampule: 'injection',
  syringe: 'injection pen',
  pen: 'injection syringe',
  cartridge: 'injection',
  foam: 'aerosol',
  insert: 'tablet suppository',
};

export const ROUTES = {
  mouth: 'oral orally po',
  eye: 'eye ophthalmic ophthalmc opthalmic ophth opth oph op eyedrop eyedrops',
  ear: 'ear otic',
  nose: 'intranasal nasal nose nas nsl',
  lungs:
    'inhalation inhalant inhaled inhal inhl nebulizer nebulization nebu neb nebs nebules',
  skin: 'topical top external transdermal transderm',
  vagina: 'vaginal vag',
  rectum: 'rectal rect rtl',
  needle:
    'intravenous iv intramuscular im subcutaneous subcut subq sq sc injection injectable inj',
};

/** The routes that a form can have, for a name that gives none. The first is taken for granted. */
export const ROUTES_OF_FORM = {
  tablet: 'mouth',
  capsule: 'mouth lungs',
  dosepak: 'mouth',
  lozenge: 'mouth',
  syrup: 'mouth',
  solution: 'mouth eye ear nose lungs skin needle',
  suspension: 'mouth eye ear lungs skin rectum needle',
  drops: 'eye ear mouth nose',
  spray: 'nose skin mouth',
  inhaler: 'lungs mouth',
  aerosol: 'lungs mouth nose skin rectum',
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
  extended:
    'er extended extend sustained sust controlled xr xl sr cr la cd xt sa',
  delayed: 'dr delayed delay ec enteric',
  disintegrating: 'odt disintegrating disint wafer wafers',
  chewable: 'chewable chew chw cw chwtb',
  sublingual: 'sublingual subl sl',
};

/** Any of these finds a plain ER, but not one of the others: bupropion XL is not bupropion SR. */
export const RELEASE_MARKS = 'xr xl sr cr la cd xt';

/** The hours between doses that a mark usually means. It orders names, and rules none out. */
export const HOURS_OF_MARK = { sr: 12, cd: 24, xl: 24, xt: 24 };

/** What these mean beside a percentage, millilitres, a tube's grams or a route other than the mouth, where no tablet is meant. */
export const WHEN_NO_TABLET = {
  cr: 'cream',
  dr: 'drops',
  sl: 'solution',
  sr: 'syrup',
  ss: 'suspension',
};

/** A caplet is found by "tablet" too, but the variety that was typed comes first. */
export const FORM_VARIETIES = {
  caplet: 'caplet caplets cplt caplt',
  cleanser: 'cleanser cleansr clsr',
  elixir: 'elixir elix elx',
  geltab: 'geltab',
  softgel: 'softgel softgels sfgl sftgl softgl sfg gelcap gelcaps gc',
};

/** Of two typed forms these say more: a "syringe pen" is a pen, and a "powder packet" a packet. */
export const NARROW_FORMS = 'dosepak gel packet pen syrup';

/**
 * A price file's codes, and the forms or words that each stands for. The same letters may mean
 * something else, so a product that has none of those passes the code over, and doesn't contradict it.
 */
export const FORM_CODES = {
  ah: 'nebulizer solution suspension concentrate ampule vial',
  am: 'ampule',
  ap: 'patch',
  ct: 'cartridge',
  ctb: 'chewable',
  ecc: 'delayed',
  ect: 'delayed',
  fm: 'foam',
  lt: 'lotion light',
  lz: 'lozenge',
  osus: 'suspension packet',
  pk: 'packet dosepak pack',
  pmp: 'pump',
  ppn: 'pen',
  pr: 'vial suppository',
  pt: 'suspension solution',
  sf: 'vial',
  sn: 'spray',
  su: 'suppository insert',
  sx: 'spray',
  td: 'disintegrating patch',
  ter: 'extended delayed',
};

/** The hours between doses, and how names and prescriptions say so, other than as "12 hr". */
export const DOSING_HOURS = {
  12: ['2/d', '2/day', 'twice daily', 'twice a day'],
  24: ['1/d', '1/day', 'once daily', 'once a day'],
  84: [
    '2/wk',
    '2/week',
    'twice weekly',
    'twice a week',
    'semiweekly',
    'semiwkly',
  ],
  168: ['1/wk', '1/week', 'once weekly', 'once a week', 'weekly'],
};
