import { NAMES, namesOf, searchWith } from '../../test/searching';

const search = searchWith();
const namesFor = text => namesOf(search(text).groups);

test.each([
  ['lisinopril 10mg', 'LISINOPRIL 10 MG TABLET'],
  ['10 mg lisinopril', 'LISINOPRIL 10 MG TABLET'],
  ['lisinopril 10 mg oral tablet', 'LISINOPRIL 10 MG TABLET'],
  ['lisinopril 10/12.5', 'LISINOPRIL-HCTZ 10-12.5 MG TAB'],
  ['Warfarin Sodium Tablets, USP .5 mg', 'WARFARIN 0.5 MG TABLET'],
  ['metformin 1000 tablets', 'METFORMIN HCL 1,000 MG TAB'],
  ['metformin extended-release', 'METFORMIN HCL ER 500 MG TABLET'],
  ['metformin 500mg er 1/d', 'METFORMIN HCL ER 500 MG TABLET'],
  ['amox 250/5', 'AMOXICILLIN 250 MG/5 ML SUSP'],
  ['smz/tmp ds', 'SULFAMETHOXAZOLE-TMP DS TABLET'],
  ['smz/tmp 400-80', 'SULFAMETHOXAZOLE-TMP SS TABLET'],
  ['kcl 20 meq', 'POTASSIUM CL ER 20 MEQ TABLET'],
  ['ondansetron 4 inj', 'ONDANSETRON HCL 4 MG/2 ML VIAL'],
  ['LisinoprilTablets 10 mg', 'LISINOPRIL 10 MG TABLET'],
  ['furosemide 1% 100 mg/10 ml', 'FUROSEMIDE 100 MG/10 ML VIAL'],
  ['iron 325', 'FERROUS SULFATE 325 MG TABLET'],
  ['tenofovir df', 'TENOFOVIR DISOP FUM 300 MG TB'],
  ['isosorbide mono 30', 'ISOSORBIDE MONONIT ER 30 MG TB'],
  ['furosemide 10mg/ml 25x10ml', 'FUROSEMIDE 100 MG/10 ML VIAL'],
  ['timolol ophthalmic solution', 'TIMOLOL MALEATE 0.5% EYE DROPS'],
  ['cyanocobalamin 1000', 'VITAMIN B-12 1,000 MCG TABLET'],
  ['vit b12', 'VITAMIN B-12 1,000 MCG TABLET'],
  ['vit d2 50k', 'VITAMIN D2 50,000 UNIT CAPSULE'],
  ['KETOROLAC TROM SD 30MG/ML', 'KETOROLAC 30 MG/ML VIAL'],
  ['SUNITINIB MAL CP 25MG', 'SUNITINIB MALATE 25 MG CAPSULE'],
  ['DERMIZI SY 150MG/ML PPN', 'DERMIZI 150 MG/ML PEN'],
  ['dermizi pen injection', 'DERMIZI 150 MG/ML PEN'],
  ['Dermizi (human zedakizumab) 150 mg syringe', 'DERMIZI 150 MG/ML SYRINGE'],
  ['prednisone 5 tab dosepak', 'PREDNISONE 5 MG TAB DOSE PACK'],
  ['meclizine tablets', 'MECLIZINE 25 MG TABLET'],
  ['nitrofurantoin mono 100', 'NITROFURANTOIN MONO-MCR 100 MG CAP'],
  ['ampicillin blue/white capsules', 'AMPICILLIN 500 MG CAPSULE'],
  ['femora 7/7/7 0.5-0.035mg', 'FEMORA 7-7-7 TABLET'],
  ['estradiol extended-release film 1/wk', 'ESTRADIOL 0.1 MG PATCH (1/WK)'],
  ['femora 1.5-0.03-75mg', 'FEMORA 1.5 MG-30 MCG TABLET'],
  ['TRIAMCIN CR 0.1% 80GM', 'TRIAMCINOLONE 0.1% CREAM'],
  ['insulin regular human 100 unt/ml', 'GLYCOLIN R 100 UNIT/ML VIAL'],
  [
    'insulin nph & regular human 100 unit/ml (70-30)',
    'GLYCOLIN 70-30 100 UNIT/ML VIAL',
  ],
  ['morphine sust rel 15', 'MORPHINE SULFATE ER 15 MG TAB'],
  ['triamcinolone top cr', 'TRIAMCINOLONE 0.1% CREAM'],
  ['MORPHINE 15MG TAB 15MG TER', 'MORPHINE SULFATE ER 15 MG TAB'],
  ['insulin nph pen', 'GLYCOLIN N 100 UNIT/ML KWIKPEN'],
  ['morphine tab 15 mg', 'MORPHINE SULFATE IR 15 MG TAB'],
  ['bupropion 150 mg 24hr', 'BUPROPION HCL XL 150 MG TABLET'],
  ['nystatin topical powder', 'NYSTATIN 100,000 UNIT/GM POWD'],
  ['amphetamine 10 mg / dextroamphetamine 10 mg', 'DEXTROAMP-AMPHET 20 MG TAB'],
  ['OFLOXACIN 0.3 % OT SOLN', 'OFLOXACIN 0.3% EAR DROPS'],
  ['METRONIDAZOLE 0.75 % VA GEL', 'METRONIDAZOLE 0.75% VAGINAL GEL'],
  ['ESTRADIOL 0.1 MG/24HR TD PTTW', 'ESTRADIOL 0.1 MG PATCH (2/WK)'],
  ['METHYLPREDNISOLONE 4 MG PO TBPK', 'METHYLPREDNISOLONE 4 MG DOSEPK'],
  ['metronidazole 0.75% in gel', 'METRONIDAZOLE TOPICAL 0.75% GEL'],
  ['chlorhexidine oral', 'CHLORHEXIDINE 0.12% RINSE'],
  ['nystatin 100000 unit/ml', 'NYSTATIN 100,000 UNIT/ML SUSP'],
  ['nystatin 100000 unit/gm', 'NYSTATIN 100,000 UNIT/GM POWD'],
  ['dexamethasone oral solution', 'DEXAMETHASONE 0.5 MG/5 ML LIQ'],
  ['hydrocortisone 250 mg/2 ml', 'CORTIFLO 250 MG VIAL'],
  ['metronidazole gel', 'METRONIDAZOLE TOPICAL 0.75% GEL'],
  ['amphetamine-dextroamphetamine 20', 'DEXTROAMP-AMPHET 20 MG TAB'],
  ['Amoxicillin & K Clavulanate 500-125', 'AMOX-CLAV 500-125 MG TABLET'],
  ['enoxaparin 100 mg/ml 0.4 ml', 'ENOXAPARIN 40 MG/0.4 ML SYR'],
  ['estradiol semiwkly transderm', 'ESTRADIOL 0.1 MG PATCH (2/WK)'],
])('"%s" is understood as %s', (text, name) => {
  expect(namesFor(text)[0]).toBe(name);
});

test.each([
  ['digoxin 0.125', 'DIGOXIN 125 MCG TABLET'],
  ['valacyclovir 1000', 'VALACYCLOVIR HCL 1 GRAM TABLET'],
  ['digoxin 125 mcg 0.125 mg', 'DIGOXIN 125 MCG TABLET'],
  ['kcl 20 mEq (1500 mg)', 'POTASSIUM CL ER 20 MEQ TABLET'],
  ['apap/codeine 300/60', 'ACETAMINOPHEN-COD #4 TABLET'],
  ['apap/codeine #4', 'ACETAMINOPHEN-COD #4 TABLET'],
  ['femora 1.5-30 mg-mcg', 'FEMORA 1.5 MG-30 MCG TABLET'],
  ['triamcinolone 10 mg/ml inj', 'CORTILOG-10 50 MG/5 ML VIAL'],
  ['triamcinolone 0.001 mg/mg ointment', 'TRIAMCINOLONE 0.1% OINTMENT'],
  [
    'lipase-protease-amylase 12,000-38,000-60,000 unit',
    'PANCREZA DR 12,000 UNIT CAPSULE',
  ],
  ['thiamine 100mg/ml vial 100mg', 'THIAMINE 100 MG/ML VIAL'],
  ['metformin 1g', 'METFORMIN HCL 1,000 MG TAB'],
  ['ondansetron 2mg/ml', 'ONDANSETRON HCL 4 MG/2 ML VIAL'],
  ['albuterol 0.083', 'ALBUTEROL SUL 2.5 MG/3 ML SOLN'],
])('"%s" is the strength of %s', (text, name) => {
  expect(namesFor(text)).toEqual([name]);
});

test.each([
  ['amox 500', 'AMOXICILLIN 500 MG CAPSULE'],
  ['acetaminophen', 'ACETAMINOPHEN 500 MG TABLET'],
  ['carbidopa levodopa 25/100', 'CARBIDOPA-LEVODOPA 25-100 TAB'],
  ['metformin xr 500', 'METFORMIN HCL ER 500 MG TABLET'],
  ['hctz 25 100', 'HYDROCHLOROTHIAZIDE 25 MG TAB'],
])('"%s" leads with %s, not with a combination', (text, name) => {
  expect(namesFor(text)[0]).toBe(name);
});

test.each([
  ['warfarin 5', 'WARFARIN 5 MG TABLET'],
  ['amlodipine/atorvastatin 10/10', 'AMLODIPINE-ATORVAST 10-10 MG'],
  ['morphine 10mg/ml', 'MORPHINE SULFATE 10 MG/ML VIAL'],
  ['morphine 10 vial', 'MORPHINE SULFATE 10 MG/ML VIAL'],
  ['bupropion xl', 'BUPROPION HCL XL 150 MG TABLET'],
  ['metoprolol succinate', 'METOPROLOL SUCC ER 50 MG TAB'],
  ['ofloxacin ophthalmic', 'OFLOXACIN 0.3% EYE DROPS'],
  ['ondansetron iv', 'ONDANSETRON HCL 4 MG/2 ML VIAL'],
  ['albuterol neb', 'ALBUTEROL SUL 2.5 MG/3 ML SOLN'],
  ['glycolin 70/30 100u/ml', 'GLYCOLIN 70-30 100 UNIT/ML VIAL'],
  ['estradiol 0.1% (0.75 mg)', 'ESTRADIOL 0.1% (0.75 MG) GEL'],
  ['estradiol patch twice weekly', 'ESTRADIOL 0.1 MG PATCH (2/WK)'],
  ['triamcinolone oint', 'TRIAMCINOLONE 0.1% OINTMENT'],
])('"%s" lists nothing but %s', (text, name) => {
  expect(namesFor(text)).toEqual([name]);
});

test.each([
  ['5 is not the 5 mL that a strength is given in', 'amoxicillin 5'],
  ['1 is not how often a patch is changed', 'estradiol 1'],
  ['an ester is not the plain drug', 'estradiol valerate'],
  ['a suppository has no millilitres', 'promethazine 12.5 mg/5 ml'],
  [
    'two salts of 20 mg are not 20 mg in all',
    'dextroamphetamine 20 mg amphetamine 20 mg',
  ],
  ['mg is not mcg', 'digoxin 125 mg'],
  ['a dose is not taken for a percentage', 'haloperidol 0.5'],
  ['a second drug is not passed over', 'lisinopril warfarin'],
  ['an unknown ingredient is not passed over', 'lisinopril/zedazide'],
  ['nor is one that comes first', 'zedazide/lisinopril'],
  ['three letters do not settle the drug', 'tri norinyl'],
  ['a misspelt ingredient is not passed over', 'lisinopril atervastaten'],
  ['the mark of an added ingredient is not passed over', 'loratadine d'],
  ['half of an ingredient does not settle the drug', 'insulin icodec'],
  ['half of a brand does not settle the drug', 'estra-zed'],
  ['the 3 of D3 is not a strength', 'vit d3'],
  ['a combination does not stand in for a missing strength', 'amox 600'],
])('%s', (_rule, text) => {
  expect(namesFor(text)).toEqual([]);
});

test('every name in the catalog finds itself first', () => {
  expect(NAMES.map(name => namesFor(name)[0])).toEqual(NAMES);
});

test('a second strength is not taken for the size of a bottle', () => {
  expect(namesFor('carbidopa levodopa 25 100')).not.toContain(
    'CARBIDOPA-LEVODOPA 25-250 TAB',
  );
});

test('XR finds the generics that are called ER', () => {
  expect(namesFor('venlafaxine xr 75')).toEqual([
    'VENLAFAXINE HCL ER 75 MG CAP',
    'VEXORA XR 75 MG CAPSULE',
  ]);
});

test('a combination is marked as one', () => {
  expect(search('amox 500').groups.map(({ why }) => why.isCombination)).toEqual(
    [false, true],
  );
});

test('what contradicts the query is set apart, with what differs', () => {
  const { groups, closest } = search('digoxin 250 capsule');

  expect([groups, closest[0].why.differences]).toEqual([
    [],
    ['strength', 'form'],
  ]);
});

test('a typed form that the name leaves out is marked', () => {
  expect(search('amlodipine 10/10 tab').groups[0].why.unstated).toEqual([
    'form',
  ]);
});

test('a word that was passed over is reported', () => {
  expect(search('digoxin yellow').ignored).toEqual(['yellow']);
});

test('a size that no package has is reported', () => {
  expect(search('digoxin 7ct').ignored).toEqual(['7']);
});

test('strengths are listed from weak to strong', () => {
  expect(namesFor('warfarin').map(name => name.split(' ')[1])).toEqual([
    '0.5',
    '2.5',
    '5',
    '50',
  ]);
});

test('where no name of a drug gives its strength, they are listed to be checked', () => {
  const [group] = search('norgestrel/ethinyl estradiol 0.3-0.03 mg').groups;

  expect([group.products[0].name, group.why.unstated]).toEqual([
    'LORELLE-28 TABLET',
    ['strength'],
  ]);
});

test('a product that says "not for injection" is not listed as an injection', () => {
  expect(namesFor('acetylcysteine 20% injection')).toEqual([]);
});

test('a U300 insulin is not listed for 100 units/mL', () => {
  expect(namesFor('insulin glargine 100 unit/ml pen')).toEqual([]);
});

test('a U300 insulin is found as 300 units/mL', () => {
  const [{ why }] = search('insulin glargine 300 unit/ml').groups;

  expect(why.unstated).toEqual([]);
});
