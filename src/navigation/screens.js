import MoreScreen from '../screens/signedIn/more/MoreScreen';
import SyncScreen from '../screens/signedIn/more/SyncScreen';
import OrderScreen from '../screens/signedIn/orders/OrderScreen';
import OrdersScreen from '../screens/signedIn/orders/OrdersScreen';
import ProductScreen from '../screens/signedIn/products/ProductScreen';
import ProductsScreen from '../screens/signedIn/products/ProductsScreen';

const detail = Component => ({ Component });

/** The prompt fills a tablet's detail pane until something is opened. `useScanner` handles scans meanwhile. */
const list = (Component, { useScanner, ...prompt }) => ({
  Component,
  list: { prompt, useScanner },
});

/** Every signed-in screen. Each is given its route's params as props. */
export const SCREENS = {
  Products: list(ProductsScreen, {
    icon: 'barcode-scan',
    title: 'Scan or search',
    message: "A product's price and stock open here.",
  }),
  Product: detail(ProductScreen),
  Orders: list(OrdersScreen, {
    icon: 'clipboard-list-outline',
    title: 'Choose an order',
    message: 'Or start a new one, and scan products into it.',
  }),
  Order: detail(OrderScreen),
  More: list(MoreScreen, {
    icon: 'dots-horizontal',
    title: 'Choose from the menu',
    message: 'Invoices, recalls, devices and settings are here.',
  }),
  Sync: detail(SyncScreen),
};
