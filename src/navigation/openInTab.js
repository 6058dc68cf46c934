/** Shows a tab's first screen, and on top of it the screen `name` if one is given. */
export const openInTab = (navigation, tab, name, params) =>
  navigation.navigate('Tabs', {
    screen: `${tab}Tab`,
    params: {
      state: {
        routes: name ? [{ name: tab }, { name, params }] : [{ name: tab }],
      },
    },
  });
