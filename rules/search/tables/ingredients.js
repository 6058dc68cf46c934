// The words around an ingredient's name. Each entry is a word, and then its short forms.

export const ABBREVIATIONS = {
  acetaminophen: 'apap',
  aspirin: 'asa',
  brompheniramine: 'bpm',
  caffeine: 'cafn',
  child: 'children childrens chld',
  chlorhexidine: 'chg',
  chlorpheniramine: 'cpm',
  electrolytes: 'electrolyte lytes',
  hydrochlorothiazide: 'hctz hct',
  hydrocortisone: 'hc',
  hydroxychloroquine: 'hcq',
  insulin: 'ins',
  macrocrystals: 'macrocrystal macrocrystalline macro mcr',
  methotrexate: 'mtx',
  mycophenolate: 'mmf',
  nitroglycerin: 'ntg',
  penicillin: 'pcn',
  propylthiouracil: 'ptu',
  pseudoephedrine: 'pse',
  sprinkle: 'sprinkles sprinkl sprnk',
  sulfamethoxazole: 'smz smx',
  trimethoprim: 'tmp',
  vitamin: 'vit',
};

/** An everyday or a foreign name, and the catalog's words that it also finds. */
export const OTHER_NAMES = {
  aciclovir: 'acyclovir',
  adrenaline: 'epinephrine',
  augmented: 'aug',
  cefalexin: 'cephalexin',
  ciclosporin: 'cyclosporine',
  emollient: 'e',
  emulsified: 'e emollient',
  epoetin: 'erythropoietin',
  frusemide: 'furosemide',
  glibenclamide: 'glyburide',
  ibu: 'ibuprofen',
  inh: 'isoniazid',
  iron: 'ferrous ferric',
  isophane: 'n',
  lignocaine: 'lidocaine',
  mesalazine: 'mesalamine',
  nph: 'n',
  paracetamol: 'acetaminophen',
  regular: 'r',
  rifampicin: 'rifampin',
  salbutamol: 'albuterol',
  thyroxine: 'levothyroxine',
};

/** A numbered vitamin is found by either name, whichever the catalog uses. */
export const VITAMINS = {
  b1: 'thiamine',
  b2: 'riboflavin',
  b6: 'pyridoxine',
  b12: 'cyanocobalamin',
  d2: 'ergocalciferol',
  d3: 'cholecalciferol',
  k1: 'phytonadione',
};

/** A drug, and the word that makes it part of another's name: silver sulfadiazine is not sulfadiazine. */
export const PARTS_OF_OTHER_DRUGS = {
  dextran: 'iron',
  estradiol: 'ethinyl',
  procaine: 'penicillin',
  protamine: 'insulin',
  sucrose: 'iron',
  sulfadiazine: 'silver',
};

/** A salt after a drug's name (losartan potassium), but the drug itself when first (potassium chloride). */
export const MINERALS = {
  aluminum: 'aluminium',
  ammonium: '',
  arginine: '',
  calcium: 'ca',
  choline: '',
  ferric: '',
  ferrous: '',
  lysine: '',
  magnesium: 'mag',
  meglumine: 'dimeglumine',
  potassium: 'pot dipotassium',
  sodium: 'sod na disodium',
  strontium: '',
  zinc: 'zn',
};

/** Salts and esters. A name may leave its own out, but two different ones are two products. */
export const SALTS = {
  acetate: 'acet',
  adipate: '',
  aspartate: '',
  axetil: '',
  benzoate: '',
  besylate: 'bes besilate',
  bisulfate: '',
  bromide: 'br',
  butyrate: '',
  camsylate: '',
  carbonate: '',
  chloride: 'cl',
  cilexetil: '',
  citrate: 'cit',
  cypionate: 'cyp',
  decanoate: 'dec',
  diacetate: '',
  dipivoxil: '',
  dipropionate: 'dip dipro dp',
  edisylate: '',
  enanthate: '',
  epolamine: '',
  erbumine: '',
  estolate: '',
  esylate: '',
  etabonate: '',
  etexilate: '',
  ethanolate: '',
  ethylsuccinate: '',
  fumarate: 'fum hemifumarate',
  furoate: '',
  gluceptate: '',
  gluconate: '',
  hexacetonide: '',
  hippurate: 'hipp',
  hyclate: 'hyc',
  hydrobromide: 'hbr',
  hydrochloride: 'hcl hci dihcl dihydrochloride tetrahydrochloride',
  isethionate: '',
  kamedoxomil: '',
  lactate: 'lac',
  lactobionate: '',
  malate: '',
  maleate: 'mal',
  mandelate: '',
  marboxil: '',
  medoxomil: 'medox',
  mesylate: 'mes dimesyl dimesylate',
  methylbromide: '',
  methylsulfate: '',
  mofetil: '',
  monohydrate: 'mono',
  napsylate: '',
  nitrate: '',
  olamine: '',
  oxalate: '',
  palmitate: '',
  pamoate: 'pam',
  phosphate: 'phos ph',
  pivalate: '',
  polacrilex: '',
  polistirex: 'polst',
  polygalacturonate: '',
  probutate: '',
  propionate: 'prop',
  proxetil: 'prox',
  saccharate: '',
  sorbitex: '',
  stearate: '',
  succinate: 'succ succnt',
  sulfate: 'sul sulf sulfates sulphate',
  tartrate: 'tart bitartrate bit',
  tebutate: '',
  terephthalate: '',
  tosylate: '',
  trifenatate: '',
  tromethamine: '',
  undecanoate: '',
  valerate: 'valer',
  xinafoate: '',
};

/** No name leaves these out: hydrocortisone valerate is not hydrocortisone. */
export const SALTS_ALWAYS_NAMED = `
  butyrate cypionate decanoate enanthate estolate ethylsuccinate gluceptate hexacetonide
  lactobionate lysine pamoate probutate stearate tebutate undecanoate valerate`;

/** After a name, these add an ingredient, so they are never passed over: Claritin-D is not Claritin. */
export const ADDED_INGREDIENT_MARKS =
  'ac cf compound d dm electrolytes fe pe plus pm vc';

/** After a name, these are its second ingredient: Diovan HCT is not hydrochlorothiazide. */
export const SECOND_INGREDIENTS = 'hc hct';

/** Makers put these in a generic name too, but they name no drug, and so may be passed over. */
export const EVERYDAY_WORDS = `
  adult child infant infants junior pediatric
  berry cherry flavor flavored grape mint orange
  blue brown clear green pink red white yellow
  extra free maximum original preservative regular strength sugar low natural
  human porcine polysorbate
  analgesic antibiotic antifungal antihistamine antiseptic antispasmodic antitussive emollient
  laxative lubricant protectant relief skin supplement water`;

/** Words that tell no product from another. */
export const FILLERS = `
  and with w for of in per by the as salt
  usp nf tm rx only generic brand ndc mg mcg meq ml
  release rel coated dose single multi multiple use sterile prefilled metered system
  lyophilized therapeutic medicated microencapsulated base equivalent equiv eqv
  acetonide anhydrous dihydrate dihyd trihydrate hemihydrate recombinant synthetic
  bottle box carton tube ud uu bpk apl applicator net wt`;

/** How a drug is milled. Such a word is found when typed whole, and never by its start. */
export const GRADES =
  'micronized microsize ultramicrosize ultramicrocrystalline';

/** After a comma these describe the last ingredient, and are not another: "estrogens, conjugated". */
export const QUALIFIERS =
  'conjugated dibasic dl glacial human l macrocrystals micronized microsize monobasic porcine';
