@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: normal;
  src: url('../../../assets/fonts/Newsreader-Regular.ttf');
}

@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: italic;
  src: url('../../../assets/fonts/Newsreader-Italic.ttf');
}

@font-face {
  font-family: Newsreader;
  font-weight: 500;
  font-style: normal;
  src: url('../../../assets/fonts/Newsreader-Medium.ttf');
}

@font-face {
  font-family: Newsreader;
  font-weight: 700;
  font-style: normal;
  src: url('../../../assets/fonts/Newsreader-Bold.ttf');
}

@font-face {
  font-family: Newsreader;
  font-weight: 700;
  font-style: italic;
  src: url('../../../assets/fonts/Newsreader-BoldItalic.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-style: normal;
  src: url('../../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-style: normal;
  src: url('../../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Anton;
  font-weight: 400;
  font-style: normal;
  src: url('../../../assets/fonts/Anton-Regular.ttf');
}

@font-face {
  font-family: Caveat;
  font-weight: 500;
  font-style: normal;
  src: url('../../../assets/fonts/Caveat-Medium.ttf');
}

@font-face {
  font-family: Caveat;
  font-weight: 700;
  font-style: normal;
  src: url('../../../assets/fonts/Caveat-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
