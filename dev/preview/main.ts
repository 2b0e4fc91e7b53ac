const MAX_PHONE_WIDTH = 500;

// A wide window gets the development page, whose phone-sized frame loads this same address.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./page/renderPage');
} else {
  import('./renderApp');
}
