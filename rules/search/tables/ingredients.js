// The words around an ingredient's name. Each entry is a word, and then its short forms.

export const ABBREVIATIONS = {
  acetaminophen: 'apap',
  aspirin: 'asa',
  brompheniramine: 'bpm',
  child: 'children childrens chld',
  chlorhexidine: 'chg',
  chlorpheniramine: 'cpm',
  hydrochlorothiazide: 'hctz hct',
  hydrocortisone: 'hc',
  hydroxychloroquine: 'hcq',
  insulin: 'ins',
  methotrexate: 'mtx',
  mycophenolate: 'mmf',
  nitroglycerin: 'ntg',
  penicillin: 'pcn',
  propylthiouracil: 'ptu',
  pseudoephedrine: 'pse',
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
  frusemide: 'furosemide',
  glibenclamide: 'glyburide',
  ibu: 'ibuprofen',
  iron: 'ferrous ferric',
  lignocaine: 'lidocaine',
  mesalazine: 'mesalamine',
  paracetamol: 'acetaminophen',
  rifampicin: 'rifampin',
  salbutamol: 'albuterol',
  thyroxine: 'levothyroxine',
};

/** A salt after a drug's name (losartan potassium), but the drug itself when first (potassium chloride). */
export const MINERALS = {
  aluminum: 'aluminium',
  ammonium: '',
  calcium: 'ca',
  ferric: '',
  ferrous: '',
  magnesium: 'mag',
  potassium: 'pot dipotassium',
  sodium: 'sod na disodium',
  zinc: '',
};

/** Salts and esters. A name may leave its own out, but two different ones are two products. */
export const SALTS = {
  acetate: 'acet',
  axetil: '',
  benzoate: '',
  besylate: 'bes besilate',
  bisulfate: '',
  bromide: 'br',
  butyrate: '',
  carbonate: '',
  chloride: 'cl',
  cilexetil: '',
  citrate: 'cit',
  cypionate: 'cyp',
  decanoate: 'dec',
  diacetate: '',
  dipropionate: 'dip dipro dp',
  edisylate: '',
  enanthate: '',
  erbumine: '',
  esylate: '',
  etabonate: '',
  etexilate: '',
  ethanolate: '',
  fumarate: 'fum hemifumarate',
  furoate: '',
  gluconate: '',
  hippurate: 'hipp',
  hyclate: 'hyc',
  hydrobromide: 'hbr',
  hydrochloride: 'hcl hci dihydrochloride',
  lactate: 'lac',
  malate: '',
  maleate: 'mal',
  marboxil: '',
  medoxomil: 'medox',
  mesylate: 'mes dimesyl dimesylate',
  monohydrate: 'mono',
  nitrate: '',
  olamine: '',
  oxalate: '',
  palmitate: '',
  pamoate: 'pam',
  phosphate: 'phos ph',
  polacrilex: '',
  propionate: 'prop',
  proxetil: 'prox',
  succinate: 'succ succnt',
  sulfate: 'sul sulf sulfates sulphate',
  tartrate: 'tart bitartrate bit',
  tosylate: '',
  trifenatate: '',
  tromethamine: '',
  undecanoate: '',
  valerate: '',
  xinafoate: '',
};

/** No name leaves these out: hydrocortisone valerate is not hydrocortisone. */
export const SALTS_ALWAYS_NAMED =
  'butyrate cypionate decanoate enanthate pamoate undecanoate valerate';

/** After a name, these add an ingredient, so they are never passed over: Claritin-D is not Claritin. */
export const ADDED_INGREDIENT_MARKS = 'ac cf d dm fe pe plus pm';

/** Makers put these in a generic name too, but they name no drug, and so may be passed over. */
export const EVERYDAY_WORDS = `
  adult child infant infants junior pediatric
  berry cherry flavor flavored grape mint orange
  blue brown green pink red white yellow
  extra free maximum original preservative regular strength sugar low natural
  analgesic antibiotic antifungal antihistamine antiseptic antispasmodic antitussive emollient
  laxative lubricant protectant relief skin supplement water`;

/** Words that tell no product from another. */
export const FILLERS = `
  and with w for of in per by the
  usp nf tm rx only generic brand ndc
  release rel coated dose single multi multiple use sterile prefilled metered system
  lyophilized therapeutic
  acetonide anhydrous dihydrate trihydrate hemihydrate recombinant synthetic
  bottle box carton tube ud uu bpk ppn`;

/** How a drug is milled. Such a word is found when typed whole, and never by its start. */
export const GRADES =
  'micronized microsize ultramicrosize ultramicrocrystalline';
