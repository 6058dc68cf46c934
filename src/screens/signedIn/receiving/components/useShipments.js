import { useMemo } from 'react';
import {
  SHIPMENT_PAGES,
  shipmentsQuery,
  toteQuery,
} from '../../../../api/receiving';
import useList from '../../../../hooks/data/useList';
import useNewer from '../../../../hooks/data/useNewer';

/** The expected shipments and all their `totes`, with what this device has since received. */
const useShipments = () => {
  const list = useList(shipmentsQuery(), SHIPMENT_PAGES);
  const newer = useNewer(shipmentsQuery(), toteQuery);

  const current = useMemo(() => {
    const items = list.items?.map(shipment => ({
      ...shipment,
      totes: shipment.totes.map(tote => newer[tote.id] ?? tote),
    }));
    return { items, totes: items?.flatMap(shipment => shipment.totes) ?? [] };
  }, [list.items, newer]);

  return { ...list, ...current };
};

export default useShipments;
