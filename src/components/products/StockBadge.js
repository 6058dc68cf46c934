import Badge from '../display/Badge';

export const STOCK_BADGES = {
  in_stock: { label: 'In stock', tone: 'good' },
  low: { label: 'Low', tone: 'warning' },
  out: { label: 'Out', tone: 'danger' },
  discontinued: { label: 'Discontinued', tone: 'neutral' },
};

const StockBadge = ({ status }) => <Badge {...STOCK_BADGES[status]} />;

export default StockBadge;
