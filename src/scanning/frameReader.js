// A camera reports every code on every frame. This counts a pack once, until it has left the view.
import { gtinOf } from '@amberline/rules/barcodes';
import { toGtin } from '@amberline/rules/gtin';

const describe = code => ({
  code,
  item: gtinOf(code) ?? code,
  isPlain: toGtin(code) !== null,
});

const withoutWebLinks = sightings => {
  const others = sightings.filter(({ item }) => !/^https?:/i.test(item));
  return others.length > 0 ? others : sightings;
};

const isSamePack = (pack, { item, code, isPlain }) =>
  pack.item === item && (pack.code === code || pack.isPlain || isPlain);

/**
 * Many packs carry both a UPC and a DataMatrix. Only the second has the lot, so it gets `waitFor2dMs` to appear.
 * `onLateCode` gets the DataMatrix of a pack that `onCode` has already had by its UPC.
 * `onCrowded(true)` means that different products are in view, and none is counted.
 */
export const createFrameReader = ({
  goneAfterMs,
  waitFor2dMs,
  onCode,
  onLateCode,
  onCrowded,
}) => {
  const inView = new Set();

  const count = pack => {
    if (!pack.isCounted) {
      pack.isCounted = true;
      onCode(pack.code);
    }
  };

  const enter = sighting => {
    const pack = { ...sighting, isCounted: false };
    inView.add(pack);
    setTimeout(() => count(pack), waitFor2dMs);
    return pack;
  };

  const see = sighting => {
    const pack =
      [...inView].find(known => isSamePack(known, sighting)) ?? enter(sighting);
    // A timer and not the clock: frames that queue up behind a busy screen still come before it.
    clearTimeout(pack.goneTimer);
    pack.goneTimer = setTimeout(() => inView.delete(pack), goneAfterMs);

    if (!sighting.isPlain) {
      if (pack.isCounted && pack.isPlain) {
        onLateCode(sighting.code);
      }
      Object.assign(pack, sighting);
      count(pack);
    }
  };

  const read = codes => {
    const sightings = withoutWebLinks(codes.map(describe));
    const isCrowded = sightings.some(({ item }) => item !== sightings[0].item);
    onCrowded(isCrowded);
    sightings
      .filter(
        sighting =>
          !isCrowded || [...inView].some(pack => isSamePack(pack, sighting)),
      )
      .forEach(see);
  };

  // A pack that is still waiting for its DataMatrix is counted all the same.
  const stop = () => {
    inView.forEach(pack => clearTimeout(pack.goneTimer));
    inView.clear();
  };

  return { read, stop };
};
