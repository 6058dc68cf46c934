import ClaimScreen from '../screens/signedIn/claims/ClaimScreen';
import ClaimsScreen from '../screens/signedIn/claims/ClaimsScreen';
import InvoicePdfScreen from '../screens/signedIn/invoices/InvoicePdfScreen';
import InvoiceScreen from '../screens/signedIn/invoices/InvoiceScreen';
import InvoicesScreen from '../screens/signedIn/invoices/InvoicesScreen';
import BatchScreen from '../screens/signedIn/labels/BatchScreen';
import LabelsScreen from '../screens/signedIn/labels/LabelsScreen';
import CommunityScreen from '../screens/signedIn/more/CommunityScreen';
import MoreScreen from '../screens/signedIn/more/MoreScreen';
import NotificationsScreen from '../screens/signedIn/more/NotificationsScreen';
import PrinterScreen from '../screens/signedIn/more/PrinterScreen';
import ScannerScreen from '../screens/signedIn/more/ScannerScreen';
import SettingsScreen from '../screens/signedIn/more/SettingsScreen';
import SyncScreen from '../screens/signedIn/more/SyncScreen';
import ArticleScreen from '../screens/signedIn/news/ArticleScreen';
import NewsScreen from '../screens/signedIn/news/NewsScreen';
import RecallsToCheckScreen from '../screens/signedIn/news/RecallsToCheckScreen';
import OrderScreen from '../screens/signedIn/orders/OrderScreen';
import OrdersScreen from '../screens/signedIn/orders/OrdersScreen';
import ShortsScreen from '../screens/signedIn/orders/ShortsScreen';
import PacksScreen from '../screens/signedIn/packs/PacksScreen';
import ProductScreen from '../screens/signedIn/products/ProductScreen';
import ProductsScreen from '../screens/signedIn/products/ProductsScreen';
import PromotionScreen from '../screens/signedIn/promotions/PromotionScreen';
import PromotionsScreen from '../screens/signedIn/promotions/PromotionsScreen';
import useToteFinder from '../screens/signedIn/receiving/components/useToteFinder';
import ReceivingScreen from '../screens/signedIn/receiving/ReceivingScreen';
import ToteChoiceScreen from '../screens/signedIn/receiving/ToteChoiceScreen';
import ToteScreen from '../screens/signedIn/receiving/ToteScreen';
import TodayPane from '../screens/signedIn/today/TodayPane';
import UploadScreen from '../screens/signedIn/upload/UploadScreen';

const detail = Component => ({ Component });

/** A working document gets a tablet's whole width. */
const fullWidth = Component => ({ Component, isFullWidth: true });

/**
 * The `Overview`, or else the prompt, fills a tablet's detail pane until something is opened.
 * `useScanner` handles scans meanwhile.
 */
const list = (Component, { useScanner, Overview, ...prompt }) => ({
  Component,
  list: { prompt, Overview, useScanner },
});

/** Every signed-in screen. Each is given its route's params as props. */
export const SCREENS = {
  Products: list(ProductsScreen, { Overview: TodayPane }),
  Product: detail(ProductScreen),
  Promotions: list(PromotionsScreen, {
    icon: 'tag-outline',
    title: 'Choose a promotion',
    message: 'Its products and prices open here.',
  }),
  Promotion: detail(PromotionScreen),
  Orders: list(OrdersScreen, {
    icon: 'clipboard-list-outline',
    title: 'Choose an order',
    message: 'Or start a new one, and scan products into it.',
  }),
  Order: fullWidth(OrderScreen),
  Shorts: fullWidth(ShortsScreen),
  Upload: fullWidth(UploadScreen),
  Receiving: list(ReceivingScreen, {
    icon: 'package-variant-closed',
    title: "Scan a tote's label",
    message: 'Or choose a tote from the list.',
    useScanner: useToteFinder,
  }),
  Tote: fullWidth(ToteScreen),
  ToteChoice: detail(ToteChoiceScreen),
  Packs: detail(PacksScreen),
  Invoices: list(InvoicesScreen, {
    icon: 'receipt-text-outline',
    title: 'Choose an invoice',
    message: 'Its lines, totes and PDF open here.',
  }),
  Invoice: fullWidth(InvoiceScreen),
  InvoicePdf: fullWidth(InvoicePdfScreen),
  Claims: detail(ClaimsScreen),
  Claim: detail(ClaimScreen),
  Labels: list(LabelsScreen, {
    icon: 'label-outline',
    title: 'Choose a batch',
    message: 'Or start a new one, and scan the shelf into it.',
  }),
  Batch: fullWidth(BatchScreen),
  More: list(MoreScreen, {
    icon: 'dots-horizontal',
    title: 'Choose from the menu',
    message: 'Invoices, recalls, devices and settings are here.',
  }),
  News: list(NewsScreen, {
    icon: 'newspaper-variant-outline',
    title: 'Choose something to read',
    message: 'Recalls of what you bought come first.',
  }),
  RecallsToCheck: list(RecallsToCheckScreen, {
    icon: 'alert-octagon-outline',
    title: 'Choose a recall',
    message: 'Its lots, your invoices and the notice open here.',
  }),
  Article: detail(ArticleScreen),
  Community: detail(CommunityScreen),
  Notifications: detail(NotificationsScreen),
  Settings: detail(SettingsScreen),
  Printer: detail(PrinterScreen),
  Scanner: detail(ScannerScreen),
  Sync: detail(SyncScreen),
};
