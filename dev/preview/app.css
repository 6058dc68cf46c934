@font-face {
  font-family: 'Lato-Regular';
  src: url('../../assets/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: 'Lato-Bold';
  src: url('../../assets/fonts/Lato-Bold.ttf');
}
@font-face {
  font-family: 'Lato-Black';
  src: url('../../assets/fonts/Lato-Black.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

/* A device draws no ring of its own around a field. */
input,
textarea {
  outline: none;
}

iframe {
  flex: 1;
  border: 0;
  background: white;
}

input[type='date'] {
  padding: 14px;
  font: 16px 'Lato-Regular';
}
