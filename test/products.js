// The catalog that tests use. Every maker and code is made up.
import { withCheckDigit } from '@amberline/rules/gtin';
import { v5 as uuidFromName } from 'uuid';

export const makeProduct = (itemNumber, name, ndc, fields = {}) => ({
  id: uuidFromName(itemNumber, uuidFromName.URL),
  itemNumber,
  name,
  ndc,
  innerNdcs: [],
  upc: ndc?.length === 12 ? withCheckDigit(`3${ndc.replace(/-/g, '')}`) : null,
  gtin: null,
  genericName: null,
  brandName: null,
  manufacturer: 'Alder Generics',
  size: '100 EA',
  units: 100,
  unit: 'EA',
  packQty: 1,
  serialized: true,
  discontinued: false,
  deaSchedule: null,
  equivalenceGroup: null,
  qtyAvailable: 900,
  unitPrice: '10.00',
  ...fields,
});

const vials = {
  size: '50 ML',
  units: 50,
  unit: 'ML',
  equivalenceGroup: 'LIDO',
};

export const products = {
  atorvastatin: makeProduct(
    '5000001',
    'ATORVASTATIN 20 MG TABLET',
    '90117-326-01',
    { unitPrice: '4.50', equivalenceGroup: 'ATOR' },
  ),
  brandStatin: makeProduct('5000002', 'STATORA 20 MG TABLET', '0982-2008-02', {
    genericName: 'Atorvastatin Calcium',
    brandName: 'Statora',
    manufacturer: 'Cardona Labs',
    unitPrice: '19.99',
    equivalenceGroup: 'ATOR',
  }),
  lisinopril: makeProduct(
    '5000003',
    'LISINOPRIL 10 MG TABLET',
    '91560-0570-1',
    { unitPrice: '4.35', equivalenceGroup: 'LISI' },
  ),
  outOfStock: makeProduct('5000004', 'PRILEX 10 MG TABLET', '90243-114-01', {
    qtyAvailable: 0,
    unitPrice: '3.00',
    equivalenceGroup: 'LISI',
  }),
  discontinued: makeProduct(
    '5000005',
    'RANITIDINE 150 MG TABLET',
    '90243-115-01',
    { discontinued: true },
  ),
  scheduleTwo: makeProduct(
    '5000006',
    'OXYCODONE HCL 5 MG TABLET',
    '90243-116-01',
    { deaSchedule: 'CII' },
  ),
  ibuprofen: makeProduct('5000007', 'IBUPROFEN 200 MG TABLET', '92704-208-01', {
    serialized: false,
    unitPrice: '3.10',
  }),
  blisters: makeProduct('5000008', 'RISPERIDONE 1 MG TABLET', '90117-272-01', {
    innerNdcs: ['90117-272-11'],
    packQty: 100,
  }),
  bigVial: makeProduct(
    '5000009',
    'LIDOCAINE 1% MULTI-DOSE VIAL',
    '90117-400-01',
    { ...vials, unitPrice: '5.00', innerNdcs: ['90117-400-99'] },
  ),
  smallVials: makeProduct(
    '5000010',
    'LIDOCAINE 1% SINGLE-DOSE VIAL',
    '90117-400-25',
    { ...vials, unitPrice: '30.00', packQty: 25, innerNdcs: ['90117-400-99'] },
  ),
};

/** A brand with a narrow therapeutic index, and its cheaper generic. */
export const WARFARINS = [
  makeProduct('5000011', 'COAGRA 5 MG TABLET', '0982-2011-01', {
    genericName: 'Warfarin Sodium',
    unitPrice: '20.00',
    equivalenceGroup: 'WARF',
  }),
  makeProduct('5000012', 'WARFARIN SODIUM 5 MG TABLET', '90117-512-01', {
    equivalenceGroup: 'WARF',
  }),
];

/** The product as a screen would hand it to an action. */
export const priced = product => ({
  ...product,
  price: { unitPrice: product.unitPrice, status: 'in_stock' },
});

/** A product's DataMatrix, as a camera reads it. `expiry` is YYMMDD. */
export const dataMatrix = (
  product,
  { serial, expiry = '350531', lot = 'AB17' } = {},
) =>
  `\x1d0100${product.upc}${serial ? `21${serial}\x1d` : ''}17${expiry}10${lot}`;

export const caseCode = product =>
  `]C101${withCheckDigit(`50${product.upc.slice(0, -1)}`)}`;

export const UNKNOWN_UPC = '012345678905';
