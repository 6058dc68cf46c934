import { createContext, useContext } from 'react';

export const PaneContext = createContext(null);

/**
 * How a screen moves on, whether it fills a phone or shares a tablet:
 *   open(name, params)            from a side list this replaces the detail, otherwise it pushes
 *   show(name, params)            as open, but takes the place of a screen of the same name
 *   openInTab(tab, name, params)  starts that tab afresh, on `name` if one is given
 *   back                          null on a tab's first screen
 *   isSideList, openRoute         whether this is the list beside a detail, and that detail's route
 */
const usePane = () => useContext(PaneContext);

export default usePane;
