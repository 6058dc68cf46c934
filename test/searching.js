// A small catalog for the tests of search. Each line is a name, then its generic name and brand.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { makeProduct } from './products';

const SHELF = `
  ACETAMINOPHEN 500 MG TABLET | acetaminophen
  ACETAMINOPHEN PM CAPLET | acetaminophen, diphenhydramine HCl
  ACETAMINOPHEN-COD #2 TABLET | acetaminophen and codeine phosphate
  ACETAMINOPHEN-COD #4 TABLET | acetaminophen and codeine phosphate
  ACETYLCYSTEINE 20% VIAL (NOT FOR INJECTION) | acetylcysteine
  ADVERRA 20 MG TABLET | dextroamphetamine and amphetamine | Adverra
  ALBUTEROL HFA 90 MCG INHALER | albuterol sulfate
  ALBUTEROL SUL 2.5 MG/3 ML SOLN | albuterol sulfate
  ALCOHOL 70% SWAB | alcohol
  AMLODIPINE-ATORVAST 2.5-10 MG | amlodipine and atorvastatin
  AMLODIPINE-ATORVAST 10-10 MG | amlodipine and atorvastatin
  AMOX-CLAV 500-125 MG TABLET | amoxicillin and clavulanate potassium
  AMOX-CLAV 600-42.9 MG/5 ML SUS | amoxicillin and clavulanate potassium
  AMOXICILLIN 250 MG/5 ML SUSP | amoxicillin
  AMOXICILLIN 500 MG CAPSULE | amoxicillin
  AMPICILLIN 500 MG CAPSULE | ampicillin
  BETADINE 10% SOLUTION | povidone-iodine | Betadine
  BONAMAX PLUS D 70 MG-2800 UNIT | alendronate and cholecalciferol | Bonamax Plus D
  BUPIVACAINE 0.5% VIAL | bupivacaine
  BUPROPION HCL SR 150 MG TABLET | bupropion
  BUPROPION HCL XL 150 MG TABLET | bupropion
  CARBIDOPA-LEVODOPA 25-100 TAB | carbidopa and levodopa
  CARBIDOPA-LEVODOPA 25-250 TAB | carbidopa and levodopa
  CARBIDOPA-LEVODOPA-ENTA 25-100-200 MG | carbidopa, levodopa and entacapone
  CHLORHEXIDINE 0.12% RINSE | chlorhexidine
  CHLORHEXIDINE 4% LIQUID | chlorhexidine
  CODEINE SULFATE 30 MG TABLET | codeine sulfate
  COLASA 250 MG CAPSULE | mesalamine | Colasa
  CONJUGATED ESTROGENS 0.3 MG TB | estrogens, conjugated
  CORTIFLO 250 MG VIAL | hydrocortisone sodium succinate | Cortiflo
  CORTILOG-10 50 MG/5 ML VIAL | triamcinolone acetonide | Cortilog
  DERMIZI 150 MG/ML PEN | zedakizumab | Dermizi
  DERMIZI 150 MG/ML SYRINGE | zedakizumab | Dermizi
  DEXAMETHASONE 0.5 MG/5 ML ELX | dexamethasone
  DEXAMETHASONE 0.5 MG/5 ML LIQ | dexamethasone
  DEXTROAMP-AMPHET 10 MG TAB | dextroamphetamine and amphetamine
  DEXTROAMP-AMPHET 20 MG TAB | dextroamphetamine and amphetamine
  DIGOXIN 125 MCG TABLET | digoxin
  DOXYCYCLINE IR-DR 40 MG CAP | doxycycline
  ENOXAPARIN 40 MG/0.4 ML SYR | enoxaparin
  ENOXAPARIN 100 MG/ML SYRINGE | enoxaparin
  ESTRADIOL 0.1 MG PATCH (1/WK) | estradiol
  ESTRADIOL 0.1 MG PATCH (2/WK) | estradiol
  ESTRADIOL 0.1% (0.25 MG) GEL | estradiol
  ESTRADIOL 0.1% (0.75 MG) GEL | estradiol
  FEMORA 1.5 MG-30 MCG TABLET | norethindrone, ethinyl estradiol and ferrous fumarate | Femora
  FEMORA 7-7-7 TABLET | norethindrone and ethinyl estradiol | Femora
  FERROUS SULFATE 325 MG TABLET | ferrous sulfate
  FUROSEMIDE 40 MG/4 ML VIAL | furosemide
  FUROSEMIDE 100 MG/10 ML VIAL | furosemide
  GLUCAGON 1-PK 1 MG/0.2 ML SYR | glucagon
  GLUCAGON 2-PK 1 MG/0.2 ML SYR | glucagon
  GLYCOLIN 70-30 100 UNIT/ML VIAL | insulin human | Glycolin
  GLYCOLIN N 100 UNIT/ML KWIKPEN | insulin human | Glycolin
  GLYCOLIN N 100 UNIT/ML VIAL | insulin human | Glycolin
  GLYCOLIN R 100 UNIT/ML VIAL | insulin human | Glycolin
  GRISEOFULVIN 125 MG TABLET | ultramicrosize griseofulvin
  HALOPERIDOL LAC 5 MG/ML VIAL | haloperidol
  HEPARIN 1,000 UNIT/ML VIAL | heparin porcine
  HEPLEX 1,000 UNIT/ML VIAL | heparin | Heplex
  HYDROCHLOROTHIAZIDE 25 MG TAB | hydrochlorothiazide
  HYDROCORTISONE 100 MG VIAL | hydrocortisone sodium succinate
  INSULIN GLARGINE 100 UNIT/ML VL | insulin glargine
  INSULIN GLARGINE U300 PEN | insulin glargine
  INSULIN LISPRO MIX 75-25 PEN | insulin lispro | Insulin Lispro Protamine
  ISOSORBIDE DINITRATE 30 MG TAB | isosorbide dinitrate
  ISOSORBIDE MONONIT ER 30 MG TB | isosorbide mononitrate
  KETOROLAC 10 MG TABLET | ketorolac tromethamine
  KETOROLAC 30 MG/ML VIAL | ketorolac
  KLARESTA 100,000 UNIT/GM POWD | nystatin topical powder | Klaresta
  LISINOPRIL 10 MG TABLET
  LISINOPRIL-HCTZ 10-12.5 MG TAB
  LORATADINE 10 MG TABLET | loratadine
  LORELLE-28 TABLET | norgestrel and ethinyl estradiol | Lorelle
  LOSARTAN-HCTZ 100-25 MG TAB | losartan potassium and hydrochlorothiazide
  MECLIZINE 25 MG CAPLET | meclizine
  MECLIZINE 25 MG TABLET | meclizine
  METFORMIN HCL 1,000 MG TAB | metformin
  METFORMIN HCL ER 500 MG TABLET | metformin
  METHYLPREDNISOLONE 4 MG DOSEPK | methylprednisolone
  METHYLPREDNISOLONE 4 MG TABLET | methylprednisolone
  METOPROLOL SUCC ER 50 MG TAB | metoprolol succinate
  METOPROLOL TARTRATE 50 MG TAB | metoprolol tartrate
  METRONIDAZOLE 0.75% VAGINAL GEL | metronidazole
  METRONIDAZOLE TOPICAL 0.75% GEL | metronidazole
  MORPHINE SULFATE ER 10 MG CAP | morphine sulfate
  MORPHINE SULFATE ER 15 MG TAB | morphine sulfate
  MORPHINE SULFATE IR 15 MG TAB | morphine sulfate
  MORPHINE SULFATE 10 MG/5 ML SOLN | morphine sulfate
  MORPHINE SULFATE 10 MG/ML VIAL | morphine sulfate
  NAPROXEN 500 MG TABLET | naproxen
  NAPROXEN CR 500 MG TABLET | naproxen
  NASAL 0.05% SPRAY | oxymetazoline | Hale and Quitex
  NATAVITE SOFTGEL | magnesium oxide, tocopherol acetate
  NITROFURANTOIN MCR 100 MG CAP | nitrofurantoin macrocrystals
  NITROFURANTOIN MONO-MCR 100 MG CAP | nitrofurantoin (monohydrate/macrocrystals)
  NYSTATIN 100,000 UNIT/GM POWD | nystatin
  NYSTATIN 100,000 UNIT/ML SUSP | nystatin
  OFLOXACIN 0.3% EAR DROPS | ofloxacin
  OFLOXACIN 0.3% EYE DROPS | ofloxacin
  ONDANSETRON HCL 4 MG TABLET | ondansetron
  ONDANSETRON HCL 4 MG/2 ML VIAL | ondansetron
  PANCREZA DR 12,000 UNIT CAPSULE | pancrelipase | Pancreza
  PHOSFA NEUTRAL TABLET | dibasic sodium phosphate and potassium phosphate | Phosfa
  PHOSFA ORIGINAL TABLET | potassium phosphate | Phosfa
  POTASSIUM CL ER 20 MEQ TABLET | potassium chloride
  PREDNISONE 5 MG TAB DOSE PACK | prednisone
  PREDNISONE 5 MG TABLET | prednisone
  PROMETHAZINE 12.5 MG SUPPOS | promethazine
  SOMATROPIN 5 MG VIAL | somatropin
  SUGAMET XR 50-500 MG TABLET | canagliflozin and metformin | Sugamet XR
  SULFAMETHOXAZOLE-TMP DS TABLET | sulfamethoxazole and trimethoprim
  SULFAMETHOXAZOLE-TMP SS TABLET | sulfamethoxazole and trimethoprim
  SUNITINIB MALATE 25 MG CAPSULE | sunitinib
  TENOFOVIR DISOP FUM 300 MG TB | tenofovir disoproxil fumarate
  THIAMINE 100 MG/ML VIAL | thiamine
  TIMOLOL 0.5% GEL-SOLUTION | timolol maleate
  TIMOLOL MALEATE 0.5% EYE DROPS | timolol maleate
  TRIAMCINOLONE 0.1% CREAM | triamcinolone acetonide
  TRIAMCINOLONE 0.1% OINTMENT | triamcinolone acetonide
  VALACYCLOVIR HCL 1 GRAM TABLET | valacyclovir
  VENLAFAXINE HCL ER 75 MG CAP | venlafaxine
  VEXORA XR 75 MG CAPSULE | venlafaxine hydrochloride | Vexora XR
  VITAMIN A AND D OINTMENT | lanolin and petrolatum
  VITAMIN B-12 1,000 MCG TABLET
  VITAMIN D2 50,000 UNIT CAPSULE | ergocalciferol
  WARFARIN 0.5 MG TABLET
  WARFARIN 2.5 MG TABLET
  WARFARIN 50 MG TABLET
  WARFARIN 5 MG TABLET`;

const toProduct = (line, at) => {
  const [name, genericName, brandName] = line.trim().split(' | ');
  return makeProduct(`M${at}`, name, null, { genericName, brandName });
};

const PRODUCTS = SHELF.trim().split('\n').map(toProduct);

export const NAMES = PRODUCTS.map(({ name }) => name);

/** `brands` gives the ingredients of each imported name. An ingredient's own name has none. */
export const searchWith = (brands = {}, forms = 'tablet;oral') => {
  const index = createCatalogIndex();
  index.setPage(0, PRODUCTS);
  index.setDrugNames(
    0,
    Object.entries(brands).map(([name, ingredients]) => ({
      word: name.split(' ')[0],
      name,
      ingredients,
      forms,
    })),
  );
  return index.search;
};

export const namesOf = groups => groups.map(({ products }) => products[0].name);
