@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A FlashList inside `display: none` measures no height and would mount all of its rows. */
#root [style*='display: none']:is([aria-hidden='true'], [hidden]) {
  display: flex !important;
  visibility: hidden;
}
