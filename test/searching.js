// A small catalog for the tests of search. Each line is a name, then its generic name and brand.
import { createCatalogIndex } from '@amberline/rules/catalogIndex';
import { makeProduct } from './products';

const SHELF = `
  ACETAMINOPHEN 500 MG TABLET | acetaminophen
  ACETAMINOPHEN PM CAPLET | acetaminophen, diphenhydramine HCl
  ACETAMINOPHEN-COD #2 TABLET | acetaminophen and codeine phosphate
  ACETAMINOPHEN-COD #4 TABLET | acetaminophen and codeine phosphate
  ALBUTEROL HFA 90 MCG INHALER | albuterol sulfate
  ALBUTEROL SUL 2.5 MG/3 ML SOLN | albuterol sulfate
  AMLODIPINE-ATORVAST 2.5-10 MG | amlodipine and atorvastatin
  AMLODIPINE-ATORVAST 10-10 MG | amlodipine and atorvastatin
  AMOX-CLAV 500-125 MG TABLET | amoxicillin and clavulanate potassium
  AMOX-CLAV 600-42.9 MG/5 ML SUS | amoxicillin and clavulanate potassium
  AMOXICILLIN 250 MG/5 ML SUSP | amoxicillin
  AMOXICILLIN 500 MG CAPSULE | amoxicillin
  AMPICILLIN 500 MG CAPSULE | ampicillin
  BETADINE 10% SOLUTION | povidone-iodine | Betadine
  BUPIVACAINE 0.5% VIAL | bupivacaine
  BUPROPION HCL SR 150 MG TABLET | bupropion
  BUPROPION HCL XL 150 MG TABLET | bupropion
  CARBIDOPA-LEVODOPA 25-100 TAB | carbidopa and levodopa
  CARBIDOPA-LEVODOPA 25-250 TAB | carbidopa and levodopa
  CARBIDOPA-LEVODOPA-ENTA 25-100-200 MG | carbidopa, levodopa and entacapone
  DIGOXIN 125 MCG TABLET | digoxin
  ESTRADIOL 0.1 MG PATCH (1/WK) | estradiol
  FERROUS SULFATE 325 MG TABLET | ferrous sulfate
  FUROSEMIDE 40 MG/4 ML VIAL | furosemide
  FUROSEMIDE 100 MG/10 ML VIAL | furosemide
  GRISEOFULVIN 125 MG TABLET | ultramicrosize griseofulvin
  HALOPERIDOL LAC 5 MG/ML VIAL | haloperidol
  HYDROCHLOROTHIAZIDE 25 MG TAB | hydrochlorothiazide
  INSULIN GLARGINE 100 UNIT/ML VL | insulin glargine
  ISOSORBIDE DINITRATE 30 MG TAB | isosorbide dinitrate
  ISOSORBIDE MONONIT ER 30 MG TB | isosorbide mononitrate
  LISINOPRIL 10 MG TABLET
  LISINOPRIL-HCTZ 10-12.5 MG TAB
  LORATADINE 10 MG TABLET | loratadine
  LOSARTAN-HCTZ 100-25 MG TAB | losartan potassium and hydrochlorothiazide
  METFORMIN HCL 1,000 MG TAB | metformin
  METFORMIN HCL ER 500 MG TABLET | metformin
  METOPROLOL SUCC ER 50 MG TAB | metoprolol succinate
  METOPROLOL TARTRATE 50 MG TAB | metoprolol tartrate
  MORPHINE SULFATE ER 10 MG CAP | morphine sulfate
  MORPHINE SULFATE 10 MG/5 ML SOLN | morphine sulfate
  MORPHINE SULFATE 10 MG/ML VIAL | morphine sulfate
  OFLOXACIN 0.3% EAR DROPS | ofloxacin
  OFLOXACIN 0.3% EYE DROPS | ofloxacin
  ONDANSETRON HCL 4 MG TABLET | ondansetron
  ONDANSETRON HCL 4 MG/2 ML VIAL | ondansetron
  POTASSIUM CL ER 20 MEQ TABLET | potassium chloride
  SOMATROPIN 5 MG VIAL | somatropin
  SUGAMET XR 50-500 MG TABLET | canagliflozin and metformin | Sugamet XR
  SULFAMETHOXAZOLE-TMP DS TABLET | sulfamethoxazole and trimethoprim
  SULFAMETHOXAZOLE-TMP SS TABLET | sulfamethoxazole and trimethoprim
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
  WARFARIN 0.5 MG TABLET
  WARFARIN 2.5 MG TABLET
  WARFARIN 50 MG TABLET
  WARFARIN 5 MG TABLET`;

const toProduct = (line, at) => {
  const [name, genericName, brandName] = line.trim().split(' | ');
  return makeProduct(`M${at}`, name, null, { genericName, brandName });
};

/** `brands` gives the ingredients of each imported brand name. */
export const searchWith = (brands = {}) => {
  const index = createCatalogIndex();
  index.setPage(0, SHELF.trim().split('\n').map(toProduct));
  index.setDrugNames(
    0,
    Object.entries(brands).map(([name, ingredients]) => ({
      word: name.split(' ')[0],
      name,
      ingredients,
      forms: 'tablet;oral',
    })),
  );
  return index.search;
};

export const namesOf = groups => groups.map(({ products }) => products[0].name);
