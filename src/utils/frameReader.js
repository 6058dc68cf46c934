// A camera reports every code on every frame. This counts a pack once, until it has left the view.
import { gtinOf } from '@amberline/rules/barcodes';
import { toGtin } from '@amberline/rules/gtin';

const GONE_AFTER_MS = 1000;

// Many packs carry both a UPC and a DataMatrix. Only the second has the lot, so it gets a moment to appear.
const WAIT_FOR_2D_MS = 200;

const describe = code => ({
  code,
  item: gtinOf(code) ?? code,
  isPlain: toGtin(code) !== null,
});

const withoutWebLinks = sightings => {
  const others = sightings.filter(({ item }) => !/^https?:/i.test(item));
  return others.length > 0 ? others : sightings;
};

/** `onCrowded(true)` means that different products are in view, and none is counted. */
export const createFrameReader = ({ onCode, onCrowded }) => {
  // Each is `{ item, code, isPlain, seenAt, timer }`, where `timer` is set until it is counted.
  let packs = [];

  const count = pack => {
    clearTimeout(pack.timer);
    pack.timer = null;
    onCode(pack.code);
  };

  const see = sighting => {
    const known = packs.find(
      ({ item, code, isPlain }) =>
        item === sighting.item &&
        (code === sighting.code || isPlain || sighting.isPlain),
    );
    const pack = known ?? {
      ...sighting,
      timer: setTimeout(() => count(pack), WAIT_FOR_2D_MS),
    };
    if (!known) {
      packs.push(pack);
    }
    pack.seenAt = Date.now();
    if (!sighting.isPlain) {
      Object.assign(pack, sighting);
      if (pack.timer) {
        count(pack);
      }
    }
  };

  return codes => {
    packs = packs.filter(pack => Date.now() - pack.seenAt < GONE_AFTER_MS);
    const sightings = withoutWebLinks(codes.map(describe));
    const isCrowded = sightings.some(({ item }) => item !== sightings[0].item);
    onCrowded(isCrowded);
    sightings
      .filter(
        ({ item }) => !isCrowded || packs.some(pack => pack.item === item),
      )
      .forEach(see);
  };
};
